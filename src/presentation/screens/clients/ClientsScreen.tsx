import { Header } from '../../components/common/Header';
import { Screen } from '../../components/common/Screen';

export function ClientsScreen() {
  return <Screen header={<Header isTab title="Clients" />}>{null}</Screen>;
}
