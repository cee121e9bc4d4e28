import { useEffect, useState, type ReactElement } from 'react';
import { apiBaseUrl } from '../browser/previewWindow';

const POLL_INTERVAL_MS = 2000;
const VISIBLE_MESSAGE_COUNT = 3;
const SIGN_IN_QUERY = /\/auth\/\S*?[?#](\S+)/;

interface InboxMessage {
  id: string;
  to: string;
  subject: string;
  text: string;
}

function useInboxMessages(): InboxMessage[] {
  const [messages, setMessages] = useState<InboxMessage[]>([]);
  useEffect(() => {
    const timer = setInterval(() => {
      fetch(`${apiBaseUrl}/dev/inbox`)
        .then((response) => response.json())
        .then(setMessages, () => setMessages([]));
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return messages;
}

export function Inbox({ appWindow }: Readonly<{ appWindow: Window | null }>): ReactElement {
  const messages = useInboxMessages().slice(0, VISIBLE_MESSAGE_COUNT);
  return (
    <section>
      <h2>Inbox</h2>
      {messages.length === 0 && <p>Sign-in e-mails arrive here.</p>}
      {messages.map(({ id, to, subject, text }) => {
        const signInQuery = SIGN_IN_QUERY.exec(text)?.[1];
        return (
          <article key={id}>
            <div>{subject}</div>
            <p>To {to}</p>
            {signInQuery && (
              <button onClick={() => appWindow?.location.assign(`/sign-in?${signInQuery}`)}>
                Open the link on the phone
              </button>
            )}
          </article>
        );
      })}
      <button onClick={() => window.open(`${apiBaseUrl}/dev/mail`)}>Read all e-mails</button>
    </section>
  );
}
