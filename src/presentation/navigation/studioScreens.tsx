import type { Schema } from '../../domain/schema';
import { FlashDesignEditorScreen } from '../screens/portfolio/FlashDesignEditorScreen';
import { PortfolioItemEditorScreen } from '../screens/portfolio/PortfolioItemEditorScreen';
import { PortfolioOrderScreen } from '../screens/portfolio/PortfolioOrderScreen';
import { PortfolioScreen } from '../screens/portfolio/PortfolioScreen';
import { ProfileEditorScreen } from '../screens/profile/ProfileEditorScreen';
import { ProfilePreviewScreen } from '../screens/profile/ProfilePreviewScreen';
import { IntakeScreen } from '../screens/studio/IntakeScreen';
import { Stack } from './routes';

export type StudioRoutes = {
  /** `isNewArtist` adds the welcome that follows onboarding. */
  ProfileEditor: { isNewArtist: boolean } | undefined;
  ProfilePreview: undefined;
  Portfolio: undefined;
  PortfolioItemEditor: { item: Schema<'PortfolioItem'> };
  PortfolioOrder: { items: Schema<'PortfolioItem'>[] };
  /** Without `design`, creates one. */
  FlashDesignEditor: { design?: Schema<'FlashDesign'> };
  Intake: undefined;
};

export const studioScreens = (
  <Stack.Group>
    <Stack.Screen name="ProfileEditor" component={ProfileEditorScreen} />
    <Stack.Screen name="ProfilePreview" component={ProfilePreviewScreen} />
    <Stack.Screen name="Portfolio" component={PortfolioScreen} />
    <Stack.Screen name="PortfolioOrder" component={PortfolioOrderScreen} />
    <Stack.Screen
      name="PortfolioItemEditor"
      component={PortfolioItemEditorScreen}
    />
    <Stack.Screen
      name="FlashDesignEditor"
      component={FlashDesignEditorScreen}
    />
    <Stack.Screen name="Intake" component={IntakeScreen} />
  </Stack.Group>
);
