import { Header } from '../../components/common/Header';
import { Screen } from '../../components/common/Screen';

export function ChatsScreen() {
  return <Screen header={<Header isTab title="Chats" />}>{null}</Screen>;
}
