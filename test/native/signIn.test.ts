import { MINUTE } from '@domain/time';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { NOW, openApp, sees, tap } from './support/openApp';

async function openCodeStep() {
  await openApp('/sign-in', {
    user: null,
    answers: { requestCode: () => ({ expiresAt: NOW + 3 * MINUTE, resendAt: NOW + MINUTE }) },
  });
  fireEvent.changeText(await screen.findByLabelText('휴대폰 번호'), '010-0000-1111');
  await tap('인증번호 받기');
  await sees('문자를 확인해 주세요');
}

if (Platform.OS === 'android')
  test('hardware Back returns from the code step to the number step', async () => {
    await openCodeStep();
    act(() => DeviceEventEmitter.emit('hardwareBackPress'));
    expect(await screen.findByLabelText('휴대폰 번호')).toBeOnTheScreen();
  });

test('the number leads to a code field that the phone can autofill', async () => {
  await openCodeStep();
  expect((await screen.findByLabelText('인증번호 6자리')).props).toMatchObject({
    autoComplete: 'one-time-code',
    textContentType: 'oneTimeCode',
  });
});

test('a verified number with no account is asked for a nickname', async () => {
  await openApp('/welcome', { user: null, uid: 'newcomer' });
  await sees('뭐라고 불러 드릴까요?');
});
