interface Story {
  id: string;
  title: string;
  summary: string;
}

const SHORT_FIRST_SENTENCE = /^.{20,110}?\p{Ll}{3}[.!?](?=\s|$)/u;

/** The headline, and the summary's first sentence where it is short and adds something. */
export function answer({ stories }: { stories: Story[] }): object {
  return {
    stories: stories.map(({ id, title, summary }) => {
      const more = summary.startsWith(title) ? undefined : SHORT_FIRST_SENTENCE.exec(summary)?.[0];
      return { id, text: more ? `${title}. ${more}` : title };
    }),
  };
}
