import { Provider } from 'react-redux';
import { useLoaded } from '../hooks/useLoaded';
import { FailureScreen } from '../screens/setup/FailureScreen';
import { loadFonts } from '../services/fonts';
import { phoneLanguage } from '../services/language';
import { loadSettings } from '../store/settings';
import { openStation } from '../store/station';
import { StationContext } from './contexts';
import { InLanguage } from './LocaleProvider';

async function open() {
  const [settings] = await Promise.all([loadSettings(), loadFonts()]);
  return openStation(settings).then(
    (station) => ({ station }),
    (failure) => ({ failure, language: settings.device.language }),
  );
}

/** Gives a `launch` that opens the station once. Only one that failed runs again. */
export function launcher() {
  let latest = Promise.resolve({});
  return () => (latest = latest.then((last) => (last.station ? last : open()), open));
}

export function StationProvider({ launch, children }) {
  const { value = {}, error, loading, reload } = useLoaded(launch);
  const { station, failure = error, language } = value;
  if (loading) return null;
  if (failure) {
    return (
      <InLanguage language={language ?? phoneLanguage()}>
        <FailureScreen kind="launch" error={failure} onRetry={reload} />
      </InLanguage>
    );
  }
  return (
    <StationContext value={station}>
      <Provider store={station.redux}>{children}</Provider>
    </StationContext>
  );
}
