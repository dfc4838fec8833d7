// Browsers may refuse to open an app without a tap, so the way back is also a button.
const WORDS = {
  received: { ko: '결제 결과는 앱에서 확인해 주세요', en: 'See the result of your payment in the app.' },
  unknown: { ko: '찾을 수 없는 결제예요', en: 'We could not find this payment.' },
};

/** `link` is built from our own ids, never from the request. */
export const returnPage = (kind: keyof typeof WORDS, link: string) => `<!doctype html>
<html lang="ko">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
${kind === 'received' ? `<meta http-equiv="refresh" content="0; url=${link}">` : ''}
<title>파크한판</title>
<style>
  body { margin: 0; background: #F6FAF4; color: #17211B; font: 20px/1.4 system-ui, sans-serif; word-break: keep-all }
  main { max-width: 420px; margin: 20vh auto 0; padding: 20px; text-align: center }
  h1 { font-size: 30px }
  a { display: block; margin-top: 32px; padding: 16px; border-radius: 48px; background: #0B4F2C; color: #FFF; text-decoration: none }
  b { display: block; font-size: 24px }
</style>
<main>
  <h1>${WORDS[kind].ko}</h1>
  <p lang="en">${WORDS[kind].en}</p>
  <a href="${link}"><b>파크한판으로 돌아가기</b> <span lang="en">Back to Park Hanpan</span></a>
</main>
</html>`;
