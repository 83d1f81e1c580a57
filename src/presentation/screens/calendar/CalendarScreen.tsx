import { Header } from '../../components/common/Header';
import { Screen } from '../../components/common/Screen';

export function CalendarScreen() {
  return <Screen header={<Header isTab title="Calendar" />}>{null}</Screen>;
}
