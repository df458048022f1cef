import { inMeterOrder } from '@fuel-station/core/shifts/meters.js';
import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { Card, Divider, IconButton, Inline } from '../../components';
import { useLocale, useMaster } from '../../hooks';
import { useShiftNames } from '../../hooks/shift/useShiftNames';
import { ReadingRow } from './ReadingRow';

export function ReadingsCard({ sheet, mayCorrect }) {
  const navigation = useNavigation();
  const { t } = useLocale();
  const names = useShiftNames();
  const readings = inMeterOrder(sheet.readings, useMaster());
  return (
    <Card title={t('shift.meters')}>
      {readings.map((reading) => (
        <Fragment key={reading.id}>
          <Divider />
          <Inline>
            <ReadingRow reading={reading} />
            {mayCorrect && (
              <IconButton
                icon="create-outline"
                tone="neutral"
                label={`${t('shift.correct')} ${names.meter(reading.meterId)}`}
                onPress={() =>
                  navigation.navigate('CorrectReading', {
                    shiftId: reading.shiftId,
                    readingId: reading.id,
                  })
                }
              />
            )}
          </Inline>
        </Fragment>
      ))}
    </Card>
  );
}
