// Fonts, text size and language. Shows nothing until the device's settings are read.
import { useDevice } from '@/hooks/useDevice';
import { i18n } from '@/i18n';
import { declareLanguage, useSystemFontScale } from '@/services/device/systemText';
import { deviceStore } from '@/services/storage/deviceStore';
import { useTypefaces } from '@/theme/typefaces';
import { TEXT_FACTORS, TextFactorContext } from '@/theme/type';
import { useEffect, useLayoutEffect, useState, type PropsWithChildren } from 'react';

export function DisplayProvider({ children }: PropsWithChildren) {
  const [settingsRead, setSettingsRead] = useState(false);
  const canShowText = useTypefaces();
  const language = useDevice((device) => device.language);
  const textScale = useDevice((device) => device.textScale);
  const factor = Math.max(TEXT_FACTORS[textScale], useSystemFontScale());

  useEffect(
    () => void Promise.resolve(deviceStore.persist.rehydrate()).then(() => setSettingsRead(true)),
    [],
  );
  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
    declareLanguage(language);
  }, [language]);

  return settingsRead && canShowText && <TextFactorContext value={factor}>{children}</TextFactorContext>;
}
