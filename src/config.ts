/** The operator's addresses, which a release build compiles in. */
export const API_URL = 'https://api.faircatch.app';
export const TERMS_URL = 'https://faircatch.app/terms';
export const PRIVACY_POLICY_URL = 'https://faircatch.app/privacy';
