import {useAnnouncement} from '../../hooks/useAnnouncement';
import {AppText} from './AppText';

/** Shows and announces `message`, or renders nothing without one. */
export const ErrorText = ({message}) => {
  useAnnouncement(message);
  return message ? (
    <AppText role="alert" variant="small" tone="redText">
      {message}
    </AppText>
  ) : null;
};
