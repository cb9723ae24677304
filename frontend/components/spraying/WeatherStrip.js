import { useTranslation } from 'react-i18next';
import { formatNumber, formatTime, needsWeatherCaution } from '../../../valueobjects/index.js';
import { dotted } from '../../utils/words';
import { AlertStrip } from '../AlertStrip';
import { Text } from '../Text';

/** `weather` is a reading, `'unavailable'`, or undefined while it is being fetched. */
export function WeatherStrip({ weather, timeZone }) {
  const { t } = useTranslation();
  if (!weather) return <AlertStrip tone="muted" icon="hourglass-outline" text={t('Checking the weather…')} />;
  if (weather === 'unavailable')
    return <AlertStrip tone="muted" icon="cloud-offline" text={t('Weather unavailable')} />;

  const words = [
    t('Wind {{speed}} m/s', { speed: formatNumber(weather.wind_ms) }),
    weather.rain ? t('Rain') : t('No rain'),
    weather.at && formatTime(weather.at, timeZone),
  ];
  const text = dotted(...words);
  if (!needsWeatherCaution(weather)) return <AlertStrip tone="main" icon="partly-sunny" text={text} />;
  return (
    <AlertStrip tone="amber" text={text}>
      <Text tone="amber">{t('Caution: in wind or rain the product may drift or wash off.')}</Text>
    </AlertStrip>
  );
}
