export const DEV_PROJECT = 'demo-dayward';

const usualPorts = {
  app: 8081,
  devPage: 8082,
  auth: 8083,
  firestore: 8084,
  functions: 8085,
  firestoreSocket: 8086,
  hub: 8087,
  logging: 8088,
  eventarc: 8089,
  tasks: 8090,
  smtp: 8091,
  model: 8092,
  speech: 8093,
  feeds: 8094,
  imap: 8095,
  mailboxSmtp: 8096,
  calendar: 8097,
  mailboxSignIn: 8098,
};

export type Ports = typeof usualPorts;

/** All ports follow the app's, so that one number moves a whole stack out of another's way. */
export function portsFrom(appPort: number = usualPorts.app): Ports {
  const shift = appPort - usualPorts.app;
  return Object.fromEntries(
    Object.entries(usualPorts).map(([name, port]) => [name, port + shift]),
  ) as Ports;
}

export function functionUrl(ports: Ports, name: string, host = '127.0.0.1'): string {
  return `http://${host}:${ports.functions}/${DEV_PROJECT}/us-central1/${name}`;
}
