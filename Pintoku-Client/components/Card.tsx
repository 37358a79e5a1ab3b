import {View, type ViewProps} from 'react-native';
import {radii, shadows, spacing} from '../config/theme';
import {createStyles} from '../hooks/useTheme';
import RubyText from './RubyText';

interface CardProps extends ViewProps {
  /** Markup of a section heading. */
  title?: string;
  /** Markup of a caption under `title`. */
  description?: string;
}

const Card = ({title, description, style, children, ...props}: CardProps) => (
  <View style={[useStyles().card, style]} {...props}>
    {title !== undefined && (
      <View>
        <RubyText role="heading" size="label" isBold>
          {title}
        </RubyText>
        {description !== undefined && (
          <RubyText size="caption" color="textMuted">
            {description}
          </RubyText>
        )}
      </View>
    )}
    {children}
  </View>
);

export default Card;

const useStyles = createStyles(colors => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
}));
