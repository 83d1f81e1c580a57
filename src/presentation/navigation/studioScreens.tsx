import { ProfileEditorScreen } from '../screens/profile/ProfileEditorScreen';
import { ProfilePreviewScreen } from '../screens/profile/ProfilePreviewScreen';
import { IntakeScreen } from '../screens/studio/IntakeScreen';
import { Stack } from './routes';

export type StudioRoutes = {
  /** `isNewArtist` adds the welcome that follows onboarding. */
  ProfileEditor: { isNewArtist: boolean } | undefined;
  ProfilePreview: undefined;
  Portfolio: undefined;
  Intake: undefined;
};

export const studioScreens = (
  <Stack.Group>
    <Stack.Screen name="ProfileEditor" component={ProfileEditorScreen} />
    <Stack.Screen name="ProfilePreview" component={ProfilePreviewScreen} />
    <Stack.Screen name="Intake" component={IntakeScreen} />
  </Stack.Group>
);
