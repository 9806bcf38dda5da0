import { z } from 'zod';

import { collectionNames, type CollectionName } from '@/constants/collections';
import type { OwnerAccess } from '@/types/define-collection';
import { collections } from '@/types/records';

import { fieldCheck } from './field-check';

const PREAMBLE = `// Made by \`npm run rules\` from the definitions in types/. Edit those, not this file.
// Whatever is not matched here is the server's alone: secrets, usage, jobs, codes, audio, the index.
rules_version = '2';
service cloud.firestore {
  match /databases/{database}/documents {
    // An unverified token stops counting once the owner of its address has claimed the account.
    function isOwner(uid) {
      return request.auth != null && request.auth.uid == uid
        && (request.auth.token.get('email_verified', false) == true
          || !exists(/databases/$(database)/documents/users/$(uid)/claims/address));
    }

    // A token outlives its user by up to an hour, so writes also check for a deletion.
    function isOwnWrite(uid, id, d) {
      return isOwner(uid) && d.userId == uid && d.id == id && d.changedAt == request.time
        && !exists(/databases/$(database)/documents/deletions/$(uid));
    }

    function isLive() {
      return resource != null && !('deleted' in resource.data);
    }

    function writtenFields(d) {
      return isLive() ? d.diff(resource.data).affectedKeys() : d.keys().toSet();
    }

    function writesOnly(d, written, fields) {
      return written.hasOnly(fields.concat(['id', 'userId', 'changedAt', 'editedAt']))
        && d.get('editedAt', {}).keys().hasOnly(fields);
    }

    function isTombstone(d) {
      return resource != null && d.get('deleted', false) == true
        && d.keys().hasOnly(['id', 'userId', 'changedAt', 'deleted', 'deletedAt', 'expiresAt'])
        && d.deletedAt is int && d.expiresAt is timestamp;
    }
`;

export function buildRules(): string {
  return `${PREAMBLE}\n${collectionNames.map(collectionRules).join('\n')}  }\n}\n`;
}

function collectionRules(name: CollectionName): string {
  const { schema, owner } = collections[name];
  const [path, id] =
    name === 'users' ? ['/users/{uid}', 'uid'] : [`/users/{uid}/${name}/{id}`, 'id'];
  const lines = ['allow read: if isOwner(uid);', ...(owner ? writeRules(schema, owner, id) : [])];
  return `    match ${path} {\n${lines.map((line) => `      ${line}\n`).join('')}    }\n`;
}

function writeRules(
  schema: z.ZodObject,
  { fields, create, remove, onlyWhile }: OwnerAccess,
  id: string,
): string[] {
  const { properties = {}, required = [] } = z.toJSONSchema(schema, { io: 'input' });
  const conditions = [
    create ? `d.keys().hasAll(${list(required)})` : 'isLive()',
    ...(onlyWhile ? [`resource.data.${onlyWhile.field} in ${list(onlyWhile.values)}`] : []),
    ...fields.map(
      (field) => `(!('${field}' in written) || ${fieldCheck(`d.${field}`, properties[field])})`,
    ),
  ];
  return [
    `allow create, update: if isOwnWrite(uid, ${id}, request.resource.data)`,
    `  && (${remove ? 'isTombstone(request.resource.data) || ' : ''}isValid(request.resource.data));`,
    'function isValid(d) {',
    '  let written = writtenFields(d);',
    `  return writesOnly(d, written, ${list(fields)})`,
    ...conditions.map(
      (condition, index) => `    && ${condition}${index === conditions.length - 1 ? ';' : ''}`,
    ),
    '}',
  ];
}

function list(values: readonly string[]): string {
  return `[${values.map((value) => `'${value}'`).join(', ')}]`;
}
