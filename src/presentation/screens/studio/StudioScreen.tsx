import { Header } from '../../components/common/Header';
import { Screen } from '../../components/common/Screen';

export function StudioScreen() {
  return <Screen header={<Header isTab title="Studio" />}>{null}</Screen>;
}
