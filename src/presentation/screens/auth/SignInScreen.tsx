import { Header } from '../../components/common/Header';
import { Screen } from '../../components/common/Screen';

export function SignInScreen() {
  return <Screen header={<Header isTab title="SignIn" />}>{null}</Screen>;
}
