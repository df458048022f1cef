import { useDispatch } from 'react-redux';
import { useDialog } from '..';
import { saveDeviceSettings, saveOwnSettings } from '../../store/settings';

export function useSaveSettings() {
  const dispatch = useDispatch();
  const { showError } = useDialog();
  return {
    saveOwn: (changes) => dispatch(saveOwnSettings(changes)).catch(showError),
    saveDevice: (changes) => dispatch(saveDeviceSettings(changes)).catch(showError),
  };
}
