import Check from 'lucide-react-native/icons/check';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useState, type ReactElement, type ReactNode } from 'react';
import {
  COMPOUND_TEMPLATES,
  getDefaultRotationZones,
  TEMPLATE_CATEGORIES,
  TEMPLATE_KEYS,
  type TemplateCategory,
  type TemplateKey,
} from '@/core/compoundTemplates';
import { Card } from '@/design/Card';
import { CardHeading } from '@/design/Heading';
import { IconTile } from '@/design/IconTile';
import { Row } from '@/design/Layout';
import { SegmentedControl } from '@/design/SegmentedControl';
import { Text } from '@/design/Text';
import { createThemedStyles } from '@/design/theme';
import { radius, spacing } from '@/design/tokens';
import { Touchable } from '@/design/Touchable';
import { CompoundIcon } from '@/features/common/CompoundIcon';
import { useI18n } from '@/i18n/useI18n';

interface TemplatePickerProps {
  initialCategory: TemplateCategory;
  value: TemplateKey | null;
  /** Receives `null` for a compound that has no template. */
  onChange: (templateKey: TemplateKey | null, category: TemplateCategory) => void;
}

export function TemplatePicker({
  initialCategory,
  value,
  onChange,
}: TemplatePickerProps): ReactElement {
  const { t } = useI18n();
  const [category, setCategory] = useState(initialCategory);
  const templateKeys = TEMPLATE_KEYS.filter((key) => COMPOUND_TEMPLATES[key].category === category);
  return (
    <Card>
      <CardHeading title={t('compounds.templates.title')} />
      <SegmentedControl
        accessibilityLabel={t('compounds.templates.groupLabel')}
        options={TEMPLATE_CATEGORIES.map((group) => ({
          value: group,
          label: t(`compounds.templates.groups.${group}`),
        }))}
        value={category}
        onChange={setCategory}
      />
      <Row gap="sm" align="stretch" wrap>
        {templateKeys.map((key) => {
          const rotationZones = getDefaultRotationZones(category, COMPOUND_TEMPLATES[key].unit);
          return (
            <TemplateTile
              key={key}
              label={t(`common.templates.${key}`)}
              icon={<CompoundIcon compound={{ category, rotationZones }} size="small" />}
              isSelected={key === value}
              onPress={() => onChange(key, category)}
            />
          );
        })}
        <TemplateTile
          label={t('compounds.templates.custom')}
          icon={<IconTile icon={PencilLine} color="secondaryText" size="small" />}
          isSelected={false}
          onPress={() => onChange(null, category)}
        />
      </Row>
      <Text variant="caption" color="secondaryText">
        {t('compounds.templates.hint')}
      </Text>
    </Card>
  );
}

interface TemplateTileProps {
  label: string;
  icon: ReactNode;
  isSelected: boolean;
  onPress: () => void;
}

function TemplateTile({ label, icon, isSelected, onPress }: TemplateTileProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      accessibilityLabel={label}
      accessibilityState={{ selected: isSelected }}
      onPress={onPress}
      style={[styles.tile, isSelected && styles.selectedTile]}
    >
      {isSelected ? <IconTile icon={Check} size="small" /> : icon}
      <Text variant="label" color={isSelected ? 'accent' : 'text'}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // Two to a line, unless a name needs more than half of it.
  tile: {
    flexGrow: 1,
    minWidth: '48%',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 52,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.field,
    borderWidth: 1.5,
    borderColor: colors.divider,
  },
  selectedTile: { borderColor: colors.accent, backgroundColor: colors.accentContainer },
}));
