import { useLocalSearchParams } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Scale from 'lucide-react-native/icons/scale';
import { useState, type ReactElement } from 'react';
import { countDaysBetween, getRecordedDate } from '@/core/calendar';
import type { ProgressPhoto } from '@/core/model';
import { findComparisonPair } from '@/db/progressPhotos';
import { Card } from '@/design/Card';
import { IconTile } from '@/design/IconTile';
import { Row } from '@/design/Layout';
import { Text } from '@/design/Text';
import { useLogbookQuery } from '@/features/common/logbookQueries';
import { QueryContent } from '@/features/common/QueryContent';
import { StackScreen } from '@/features/common/StackScreen';
import { useWeightFormat } from '@/features/weight/useWeightFormat';
import { useI18n } from '@/i18n/useI18n';
import { NoPhotosState } from './NoPhotosState';
import { PhotoCard } from './PhotoCard';
import { PhotosGate } from './PhotosGate';
import { PhotoStrip } from './PhotoStrip';
import { usePhotoCaption } from './usePhotoCaption';

const SIDES = ['left', 'right'] as const;

type Side = (typeof SIDES)[number];
type PhotoPair = Record<Side, ProgressPhoto>;

export function CompareScreen(): ReactElement {
  const { t } = useI18n();
  const { id } = useLocalSearchParams<{ id?: string }>();
  const query = useLogbookQuery(['photoPair', id], (database) => findComparisonPair(database, id));
  return (
    <PhotosGate>
      {query.data ? (
        <Comparison initialPair={{ left: query.data[0], right: query.data[1] }} />
      ) : (
        <StackScreen title={t('photos.compare.title')}>
          <QueryContent query={query}>
            {() => (
              <NoPhotosState
                title={t('photos.compare.emptyTitle')}
                hint={t('photos.compare.emptyHint')}
              />
            )}
          </QueryContent>
        </StackScreen>
      )}
    </PhotosGate>
  );
}

function Comparison({ initialPair }: { initialPair: PhotoPair }): ReactElement {
  const { t } = useI18n();
  const [pair, setPair] = useState(initialPair);
  const [activeSide, setActiveSide] = useState<Side>('left');

  function choosePhoto(photo: ProgressPhoto): void {
    const otherSide = activeSide === 'left' ? 'right' : 'left';
    if (photo.id === pair[otherSide].id) setPair({ left: pair.right, right: pair.left });
    else setPair({ ...pair, [activeSide]: photo });
  }

  const footer = (
    <>
      <Text variant="captionStrong" color="secondaryText">
        {t(`photos.compare.choose.${activeSide}`)}
      </Text>
      <PhotoStrip selectedId={pair[activeSide].id} onSelect={choosePhoto} />
    </>
  );

  return (
    <StackScreen title={t('photos.compare.title')} footer={footer}>
      <Row
        role="radiogroup"
        accessibilityLabel={t('photos.compare.sideLabel')}
        gap="sm"
        align="stretch"
      >
        {SIDES.map((side) => (
          <PhotoCard
            key={side}
            photo={pair[side]}
            isSelected={side === activeSide}
            onPress={() => setActiveSide(side)}
          />
        ))}
      </Row>
      <Difference {...pair} />
    </StackScreen>
  );
}

/** The time and the weight change from the earlier photo to the later, on whichever side. */
function Difference({ left, right }: PhotoPair): ReactElement {
  const { t } = useI18n();
  const { formatWeightChange } = useWeightFormat();
  const [earlier, later] = left.takenAt <= right.takenAt ? [left, right] : [right, left];
  const earlierWeight = usePhotoCaption(earlier.takenAt)?.nearestWeight;
  const laterWeight = usePhotoCaption(later.takenAt)?.nearestWeight;
  const count = countDaysBetween(getRecordedDate(earlier.takenAt), getRecordedDate(later.takenAt));

  return (
    <Card>
      <Row justify="space-between" wrap>
        <Row gap="sm">
          <IconTile icon={CalendarDays} size="small" />
          <Text variant="cardTitle">
            {count === 0 ? t('photos.compare.sameDay') : t('photos.compare.daysApart', { count })}
          </Text>
        </Row>
        {earlierWeight && laterWeight && earlierWeight.id !== laterWeight.id && (
          <Row gap="sm">
            <IconTile icon={Scale} size="small" />
            <Text variant="cardTitle">{formatWeightChange(earlierWeight.kg, laterWeight.kg)}</Text>
          </Row>
        )}
      </Row>
    </Card>
  );
}
