const MIN_LENGTH = 2;
const MAX_LENGTH = 12;

/** The nickname as stored, or null when it is too short, too long or holds control characters. */
export function parseNickname(typed: string): string | null {
  const nickname = typed.normalize('NFC').trim();
  const length = [...nickname].length;
  return length >= MIN_LENGTH && length <= MAX_LENGTH && !/[\p{Cc}\p{Cf}]/u.test(nickname) ? nickname : null;
}

export const nicknameKeyOf = (nickname: string) => nickname.normalize('NFC').trim().toLowerCase();
