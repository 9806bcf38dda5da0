import { portsFrom } from '@/dev/addresses';

/** Tests keep clear of the ports of `npm run dev`, unless they are pointed at a running stack. */
export const emulatorPorts = portsFrom(Number(process.env.DAYWARD_EMULATOR_PORT) || 8181);
export const stackPorts = portsFrom(Number(process.env.DAYWARD_PORT) || 8281);
