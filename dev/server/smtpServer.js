import {once} from 'node:events';
import {buffer} from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import {SMTPServer} from 'smtp-server';

/** Listens on a free loopback port and calls `onMail({to, subject, text})`. */
export const startSmtpServer = async onMail => {
  const receiveMail = async (stream, {envelope}) => {
    const {subject, text} = await PostalMime.parse(await buffer(stream));
    const to = envelope.rcptTo.map(({address}) => address).join(', ');
    onMail({to, subject, text});
  };
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, session, done) =>
      receiveMail(stream, session).then(() => done(), done),
  });
  smtpServer.on('error', error => console.error(`SMTP: ${error.message}`));
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    stop: () => new Promise(resolve => smtpServer.close(resolve)),
  };
};
