import { CreateRondaScreen } from './CreateRondaScreen';
import { EditRondaScreen } from './EditRondaScreen';
import { EnterInviteCodeScreen } from './EnterInviteCodeScreen';
import { InviteEmailScreen } from './InviteEmailScreen';
import { InviteLinkScreen } from './InviteLinkScreen';
import { RondaBansScreen } from './RondaBansScreen';
import { RondaDetailScreen } from './RondaDetailScreen';
import { RondaInviteScreen } from './RondaInviteScreen';
import { RondaMembersScreen } from './RondaMembersScreen';
import { RondaSearchScreen } from './RondaSearchScreen';
import { TransferRondaScreen } from './TransferRondaScreen';

export const rondaRoutes = [
  { name: 'RondaDetail', component: RondaDetailScreen, path: 'rondas/:rondaId' },
  { name: 'RondaSearch', component: RondaSearchScreen },
  { name: 'CreateRonda', component: CreateRondaScreen, isForm: true },
  { name: 'EditRonda', component: EditRondaScreen, isForm: true },
  { name: 'RondaMembers', component: RondaMembersScreen },
  { name: 'RondaBans', component: RondaBansScreen },
  { name: 'TransferRonda', component: TransferRondaScreen },
  { name: 'RondaInvite', component: RondaInviteScreen },
  { name: 'InviteEmail', component: InviteEmailScreen, isForm: true },
  { name: 'EnterInviteCode', component: EnterInviteCodeScreen, isForm: true },
  { name: 'InviteLink', component: InviteLinkScreen, path: 'invite' },
];
