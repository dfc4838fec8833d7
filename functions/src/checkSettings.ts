const SHORTEST_SECRET = 32;
/** Secret Manager stores no empty value, so this stands for a key that the operator does not have yet. */
const NO_KEY = 'none';

/** Throws, naming each production setting that is missing or unusable. It never quotes a value. */
export function checkSettings(env: Record<string, string | undefined>) {
  const { CODE_SECRET = '', WEB_APP_URL, KAKAOPAY_CID, KAKAOPAY_SECRET_KEY } = env;
  const problems = [
    CODE_SECRET.length < SHORTEST_SECRET &&
      `CODE_SECRET is missing or shorter than ${SHORTEST_SECRET} characters`,
    WEB_APP_URL &&
      !/^https:\/\/[^\s/?#]+\/?$/.test(WEB_APP_URL) &&
      'WEB_APP_URL is not like https://example.com, with no path',
    KAKAOPAY_CID &&
      (KAKAOPAY_SECRET_KEY?.trim() || NO_KEY) === NO_KEY &&
      'KAKAOPAY_SECRET_KEY is missing, though KAKAOPAY_CID is set',
  ].filter(Boolean);
  if (problems.length > 0)
    throw new Error(`The functions cannot start: ${problems.join('; ')}. See docs/deployment.md.`);
}
