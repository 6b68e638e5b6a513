import Star from 'lucide-react-native/icons/star';
import { StyleSheet, View } from 'react-native';

import { MAX_RATING } from '../../domain/feedback/feedback';
import { useLocalization } from '../../i18n/useLocalization';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { MIN_TOUCH_SIZE } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

const RATINGS = Array.from({ length: MAX_RATING }, (_, index) => index + 1);

function RatingStar({ isFilled, size }: { isFilled: boolean; size: number }) {
  const colors = useColors();
  return (
    <Star
      aria-hidden
      size={size}
      color={isFilled ? colors.accent : colors.textTertiary}
      fill={isFilled ? colors.accent : 'none'}
      strokeWidth={1.5}
    />
  );
}

export function RatingStars({ rating }: { rating: number }) {
  const { t } = useLocalization();
  return (
    <View
      accessible
      role="img"
      aria-label={t('settings.feedback.rating', { rating, maxRating: MAX_RATING })}
      style={styles.stars}
    >
      {RATINGS.map((starRating) => (
        <RatingStar key={starRating} isFilled={starRating <= rating} size={14} />
      ))}
    </View>
  );
}

interface RatingFieldProps {
  value: number | null;
  onChange: (rating: number | null) => void;
}

/** Tapping the chosen star again clears the rating. */
export function RatingField({ value, onChange }: RatingFieldProps) {
  const { t } = useLocalization();
  return (
    <View style={styles.field}>
      <Text variant="caption" color="textTertiary" style={styles.label}>
        {t('settings.feedback.ratingLabel')}
      </Text>
      <View role="radiogroup" aria-label={t('settings.feedback.ratingLabel')} style={styles.stars}>
        {RATINGS.map((rating) => (
          <Touchable
            key={rating}
            role="radio"
            label={t('settings.feedback.rating', { rating, maxRating: MAX_RATING })}
            aria-checked={rating === value}
            onPress={() => onChange(rating === value ? null : rating)}
            style={styles.starButton}
          >
            <RatingStar isFilled={rating <= (value ?? 0)} size={28} />
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: 6, paddingTop: 10, paddingBottom: 4 },
  label: { paddingHorizontal: 8 },
  stars: { flexDirection: 'row', gap: 2 },
  starButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
