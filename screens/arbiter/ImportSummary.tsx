import type { ReactElement } from 'react';

import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Layout';
import { SectionLabel } from '@/components/SectionLabel';
import { Text } from '@/components/Text';
import { useText } from '@/hooks/use-text';

import type { ImportPreview } from './use-contact-import';

const PEOPLE_SHOWN = 30;

export function ImportSummary({ preview }: { preview: ImportPreview }): ReactElement {
  const t = useText();
  const { fileName, added, completed, unchangedCount, problems, problemCount } = preview;
  return (
    <>
      <Card highlighted>
        <Text size="caption" tone="muted" numberOfLines={1}>
          {fileName}
        </Text>
        <Text role="heading" aria-level={2} size="title" weight="bold">
          {added.length > 0
            ? t('arbiter.import.added', { count: added.length })
            : t('arbiter.import.noneNew')}
        </Text>
        {completed.length > 0 && (
          <Text tone="muted">{t('arbiter.import.completed', { count: completed.length })}</Text>
        )}
        {unchangedCount > 0 && (
          <Text tone="muted">{t('arbiter.import.unchanged', { count: unchangedCount })}</Text>
        )}
      </Card>
      {problemCount > 0 && (
        <Card>
          <SectionLabel tone="danger">
            {t('arbiter.import.problemCount', { count: problemCount })}
          </SectionLabel>
          {problems.map(({ line, label, reason }) => (
            <Text key={`${line} ${reason}`} size="caption">
              {t(`arbiter.import.problems.${reason}`, { line, label })}
            </Text>
          ))}
          <Rest count={problemCount - problems.length} />
        </Card>
      )}
      {added.length > 0 && (
        <Card>
          <SectionLabel>{t('arbiter.import.preview')}</SectionLabel>
          {added.slice(0, PEOPLE_SHOWN).map(({ id, name, emails, company }) => (
            <Row key={id}>
              <Avatar name={name} />
              <Column grow>
                <Text weight="semibold" numberOfLines={1}>
                  {name}
                </Text>
                <Text size="caption" tone="muted" numberOfLines={1}>
                  {[...emails, company].filter(Boolean).join(' · ') ||
                    t('arbiter.import.noAddress')}
                </Text>
              </Column>
            </Row>
          ))}
          <Rest count={added.length - PEOPLE_SHOWN} />
        </Card>
      )}
    </>
  );
}

function Rest({ count }: { count: number }): ReactElement | null {
  const t = useText();
  if (count <= 0) return null;
  return (
    <Text size="caption" tone="muted">
      {t('arbiter.import.rest', { count })}
    </Text>
  );
}
