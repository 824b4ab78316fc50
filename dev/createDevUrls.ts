import type { ServiceUrls } from '../src/services/types';

export function createDevUrls(apiHost: string, apiPort: number): ServiceUrls {
  return {
    apiUrl: `http://${apiHost}:${apiPort}`,
    termsUrl: 'https://example.com/terms',
    privacyPolicyUrl: 'https://example.com/privacy',
  };
}
