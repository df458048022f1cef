import { useNavigation } from '@react-navigation/native';
import isEmpty from 'lodash/isEmpty';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useForm, useSettings, useStored } from '..';
import { suggestedDeviceName, suggestedServerUrl } from '../../services/device';
import { setUp, SETUP_STEPS } from '../../store/setup';

/** First-run setup, or a new device code for a phone that was revoked. */
export function useSetup() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { serverUrl } = useSettings();
  const device = useStored((store) => store.value('device'));
  const [step, setStep] = useState();
  const [failure, setFailure] = useState();
  const isRepeat = Boolean(serverUrl && device);

  const initial = {
    address: serverUrl ?? suggestedServerUrl,
    deviceName: device?.name ?? suggestedDeviceName,
    username: '',
    password: '',
  };

  async function connect(_phone, values) {
    setFailure(undefined);
    try {
      await dispatch(setUp(values, setStep));
      if (isRepeat) navigation.goBack();
    } catch (error) {
      if (!isEmpty(error.problems)) throw error;
      setFailure(error);
    } finally {
      setStep(undefined);
    }
  }

  const form = useForm(connect, { initial, guarded: false });
  const progress = step && { step, done: SETUP_STEPS.indexOf(step) + 1, total: SETUP_STEPS.length };
  return { ...form, isRepeat, progress, failure };
}
