import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {radii, spacing} from '../../config/theme';
import Card from '../Card';
import type {IconName} from '../Icon';
import IconBadge from '../IconBadge';
import RubyText from '../RubyText';

interface FormCardProps {
  icon: IconName;
  /** What the form is for. */
  introduction: string;
  children: ReactNode;
}

/** The card around a parent's form. */
const FormCard = ({icon, introduction, children}: FormCardProps) => (
  <Card style={styles.card}>
    <View style={styles.introduction}>
      <IconBadge
        icon={icon}
        size={52}
        background="parentTint"
        color="parentText"
      />
      <RubyText size={15} color="textSecondary" isCentered>
        {introduction}
      </RubyText>
    </View>
    {children}
  </Card>
);

export default FormCard;

const styles = StyleSheet.create({
  card: {
    gap: spacing.lg,
    paddingVertical: spacing.xl,
    borderRadius: radii.form,
  },
  introduction: {alignItems: 'center', gap: spacing.sm},
});
