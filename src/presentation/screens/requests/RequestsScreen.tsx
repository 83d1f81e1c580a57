import { Header } from '../../components/common/Header';
import { Screen } from '../../components/common/Screen';

export function RequestsScreen() {
  return <Screen header={<Header isTab title="Requests" />}>{null}</Screen>;
}
