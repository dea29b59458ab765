import { MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { Colors } from './Colors';

export const paperTheme: MD3Theme = {
  ...MD3LightTheme,
  colors: {
    ...MD3LightTheme.colors,
    primary: Colors.action,
    secondaryContainer: Colors.actionTint,
    onSecondaryContainer: Colors.text,
    background: Colors.card,
    surface: Colors.card,
    surfaceVariant: Colors.page,
    onSurface: Colors.text,
    onSurfaceVariant: Colors.secondaryText,
    outline: Colors.switchOff,
    error: Colors.error,
    inverseSurface: '#2b2b2b',
    inversePrimary: Colors.toastAction,
    backdrop: Colors.scrim,
    elevation: { ...MD3LightTheme.colors.elevation, level2: Colors.card, level3: Colors.card },
  },
};
