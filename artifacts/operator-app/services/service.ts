import { secureOrigin } from '@remote-drone/link-protocol';
import { Platform } from 'react-native';
import { serviceUrl } from '@/constants/config';

function locateService(): { origin: string; problem: string | null } {
  const address = Platform.OS === 'web' ? window.location.origin : serviceUrl;
  if (!address) return { origin: '', problem: 'This app was built without a SERVICE_URL.' };
  try {
    return { origin: secureOrigin(address), problem: null };
  } catch (error) {
    return { origin: '', problem: (error as Error).message };
  }
}

/** With a problem, the root layout shows it and starts nothing that would use the origin. */
export const { origin: serviceOrigin, problem: serviceProblem } = locateService();
