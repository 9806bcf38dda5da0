import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chmodSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { connect } from 'node:net';
import { tmpdir, userInfo } from 'node:os';
import path from 'node:path';

import { vi } from 'vitest';

import { listen } from '@/dev/servers/listen';
import { loopbackCertificate } from '@/dev/stack/certificate';
import { findProgram } from '@/dev/stack/prerequisites';
import { startProgram } from '@/dev/stack/program';

const run = (command: string, ...args: string[]) => execFileSync(command, args).toString().trim();

async function freePort() {
  const probe = await listen(() => undefined);
  await probe.stop();
  return Number(new URL(probe.url).port);
}

/** Dovecot keeps no mail as root. For an ordinary user, all of it runs as that user. */
function userSettings() {
  const { uid, username } = userInfo();
  const owner = uid === 0 ? 'nobody' : username;
  const group = run('id', '-gn', owner);
  const processes = `
default_internal_user = ${owner}
default_internal_group = ${group}
default_login_user = ${owner}`;
  return `first_valid_uid = 1\nmail_uid = ${owner}\nmail_gid = ${group}${uid === 0 ? '' : processes}`;
}

/** Dovecot 2.3 on loopback, with one port for TLS and one for STARTTLS. Any user name logs in. */
export async function startDovecot(password: string) {
  const folder = mkdtempSync(path.join(tmpdir(), 'dovecot-'));
  const inFolder = (name: string) => path.join(folder, name);
  mkdirSync(inFolder('mail'));
  chmodSync(folder, 0o755);
  chmodSync(inFolder('mail'), 0o777);
  const { key, cert } = loopbackCertificate();
  writeFileSync(inFolder('tls.pem'), `${key}\n${cert}`, { mode: 0o600 });
  const ports = { tls: await freePort(), starttls: await freePort() };

  writeFileSync(
    inFolder('dovecot.conf'),
    `${userSettings()}
base_dir = ${inFolder('run')}
state_dir = ${inFolder('state')}
log_path = /dev/stderr
protocols = imap
listen = 127.0.0.1
ssl = required
ssl_cert = <${inFolder('tls.pem')}
ssl_key = <${inFolder('tls.pem')}
auth_failure_delay = 0
mail_location = maildir:${inFolder('mail')}/%u
passdb {
  driver = static
  args = password=${password}
}
userdb {
  driver = static
  args = home=${inFolder('mail')}/%u
}
namespace inbox {
  inbox = yes
  mailbox "Gesendete Objekte" {
    special_use = \\Sent
    auto = create
  }
}
service anvil {
  chroot =
  unix_listener anvil-auth-penalty {
    mode = 0
  }
}
service imap-login {
  chroot =
  inet_listener imap {
    port = ${ports.starttls}
  }
  inet_listener imaps {
    port = ${ports.tls}
  }
}
`,
  );

  // Debian puts it outside an ordinary user's PATH.
  const command = findProgram('dovecot') ?? '/usr/sbin/dovecot';
  const program = startProgram('dovecot', [command, '-F', '-c', inFolder('dovecot.conf')], {});
  async function stop() {
    await program.stop();
    rmSync(folder, { recursive: true, force: true, maxRetries: 5 });
  }
  const answers = async () => {
    const socket = connect(ports.starttls, '127.0.0.1');
    await once(socket, 'data').finally(() => socket.destroy());
  };
  await vi.waitFor(answers, { timeout: 30_000, interval: 100 }).catch(async () => {
    await stop();
    throw new Error(`Dovecot did not start: see ${program.log}.`);
  });
  return { ports, sentFolder: 'Gesendete Objekte', stop };
}
