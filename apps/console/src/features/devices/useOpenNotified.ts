import { useInbox } from '@multipush/client/inbox/context';
import { useNavigate } from 'react-router';

/** Opens a clicked notification's message. It may be open already, and has then to be read again to be acknowledged. */
export function useOpenNotified() {
  const navigate = useNavigate();
  const inbox = useInbox();
  return (messageId: string) => {
    void inbox.markRead(messageId);
    void navigate(`/inbox/${messageId}`);
  };
}
