import { widgetNames } from '@/constants/widgets';

export const snapshot = Object.fromEntries(
  widgetNames.map((name) => [
    name,
    {
      title: name,
      status: `Status of ${name}`,
      details: 'One\nTwo',
      link: `dayward://${name}`,
    },
  ]),
);
