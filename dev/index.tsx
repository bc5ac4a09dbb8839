import '@expo/metro-runtime';
import './preview/preview.css';

import lucideFont from '@react-native-vector-icons/lucide/fonts/Lucide.ttf';
import { registerRootComponent } from 'expo';
import { loadAsync as loadFonts } from 'expo-font';

import { RootApp } from '@/presentation/root/root-app';

import { createPreviewControls } from './preview/preview-controls';
import { loadPreviewServices } from './preview/preview-services';
import { shouldShowTools, ToolsPage } from './tools/tools-page';

async function startApp(): Promise<void> {
  // A phone has the icon font from its native build.
  const [services] = await Promise.all([loadPreviewServices(), loadFonts({ Lucide: lucideFont })]);
  window.raseedPreview = createPreviewControls(services);
  registerRootComponent(() => <RootApp services={services} />);
}

if (shouldShowTools()) registerRootComponent(ToolsPage);
else void startApp();
