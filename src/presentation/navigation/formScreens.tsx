import { Stack } from './routes';

export type FormRoutes = {
  FormBuilder: undefined;
  ConsentForm: undefined;
  ConsentRecord: { recordId: string };
};

export const formScreens = <Stack.Group>{null}</Stack.Group>;
