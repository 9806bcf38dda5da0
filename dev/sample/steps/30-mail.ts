export { linkDevMailbox as addSample } from '../../servers/mailbox/link';
