import { IBMPlexMono_400Regular } from '@expo-google-fonts/ibm-plex-mono/400Regular';
import { IBMPlexMono_600SemiBold } from '@expo-google-fonts/ibm-plex-mono/600SemiBold';
import { IBMPlexSans_400Regular } from '@expo-google-fonts/ibm-plex-sans/400Regular';
import { IBMPlexSans_500Medium } from '@expo-google-fonts/ibm-plex-sans/500Medium';
import { IBMPlexSans_600SemiBold } from '@expo-google-fonts/ibm-plex-sans/600SemiBold';
import { fontFamilies } from './tokens';

export const fontAssets = {
  [fontFamilies.sans]: IBMPlexSans_400Regular,
  [fontFamilies.sansMedium]: IBMPlexSans_500Medium,
  [fontFamilies.sansSemibold]: IBMPlexSans_600SemiBold,
  [fontFamilies.mono]: IBMPlexMono_400Regular,
  [fontFamilies.monoSemibold]: IBMPlexMono_600SemiBold,
};
