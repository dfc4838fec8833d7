import { useWording } from '@/i18n/useWording';
import { guestName, guestPhone, MAX_GUEST_NAME } from '@domain/staff/typed';
import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import * as v from 'valibot';
import { Field } from '../controls/Field';

/** Inputs for a guest's optional name and phone. `validateFields` shows errors and focuses the first invalid input. */
export function useGuestContactForm(initialValues = { name: '', phone: '' }) {
  const { t } = useWording();
  const [name, setName] = useState(initialValues.name);
  const [phone, setPhone] = useState(initialValues.phone);
  const [showErrors, setShowErrors] = useState(false);
  const nameInput = useRef<TextInput>(null);
  const phoneInput = useRef<TextInput>(null);
  const isNameValid = v.safeParse(guestName, name).success;
  const isPhoneValid = v.safeParse(guestPhone, phone).success;

  function validateFields() {
    setShowErrors(true);
    if (!isNameValid) nameInput.current?.focus();
    else if (!isPhoneValid) phoneInput.current?.focus();
    return isNameValid && isPhoneValid;
  }

  const fields = (
    <>
      <Field
        ref={nameInput}
        label={t('staff.guest.name')}
        value={name}
        onChangeText={setName}
        autoComplete="off"
        returnKeyType="next"
        onSubmitEditing={() => phoneInput.current?.focus()}
        error={showErrors && !isNameValid ? t('staff.guest.nameTooLong', { most: MAX_GUEST_NAME }) : null}
      />
      <Field
        ref={phoneInput}
        label={t('staff.guest.phone')}
        value={phone}
        onChangeText={setPhone}
        autoComplete="off"
        inputMode="tel"
        error={showErrors && !isPhoneValid ? t('staff.guest.phoneWrong') : null}
      />
    </>
  );
  return { values: { name, phone }, fields, validateFields };
}
