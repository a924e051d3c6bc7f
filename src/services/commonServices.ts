import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { feedbackUrl } from '../../app.json';
import { createConnectivity } from './connectivity';
import { createHttpSender } from './feedback/httpSender';

/** The services that are the same on phones and in a browser. */
export const createCommonServices = () => ({
  storage: createAsyncStorage('likeness'),
  connectivity: createConnectivity(),
  feedback: createHttpSender(feedbackUrl, { allowPlainHttp: __DEV__ }),
});
