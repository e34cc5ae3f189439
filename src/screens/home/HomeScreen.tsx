import {MoonStarsIcon} from '@solar-icons/react-native/bold/moon-stars';
import {ScrollView, View} from 'react-native';
import Slider from '@react-native-community/slider';
import Video from 'react-native-video';
import Papa from 'papaparse';
import {Screen} from '../../components/Screen';
import {TabHeader} from '../../components/TabHeader';
import {Rail} from '../../components/Rail';
import {MoodTile} from '../../components/MoodTile';
import {Watermark} from '../../components/Watermark';
import {Toggle} from '../../components/Toggle';
import {Skeleton} from '../../components/Skeleton';
import {EmptyState} from '../../components/EmptyState';
import {useTitleList} from '../../hooks/useTitleList';
import {tints} from '../../styles/theme';
export function HomeScreen() { const l = useTitleList({type:'trending'}); void [Video,Papa];
return <Screen tint={tints.teal}><ScrollView><TabHeader overline="Friday" title="What’s the mood?"/><Rail label="a" titles={l.titles} isLoading={l.isLoading} onPressTitle={()=>{}}/><View style={{flexDirection:'row',gap:8}}><MoodTile mood="cozy" onPress={()=>{}} style={{width:110}}/><MoodTile mood="mind-bending" onPress={()=>{}} style={{width:110}}/><Toggle label="a" value onChange={()=>{}}/><Skeleton width={50} height={50}/></View><Watermark text="Dreamer"/><Slider/><EmptyState icon={MoonStarsIcon} message="Nothing" action={{label:'Vibe check',icon:MoonStarsIcon,onPress(){}}}/></ScrollView></Screen>}
