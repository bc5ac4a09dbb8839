import '@expo/metro-runtime';
import './preview/preview.css';

import { registerRootComponent } from 'expo';

import { RootApp } from '@/presentation/root/root-app';

import { createPreviewControls } from './preview/preview-controls';
import { loadPreviewServices } from './preview/preview-services';
import { shouldShowTools, ToolsPage } from './tools/tools-page';

async function startApp(): Promise<void> {
  const services = await loadPreviewServices();
  window.raseedPreview = createPreviewControls(services);
  registerRootComponent(() => <RootApp services={services} />);
}

if (shouldShowTools()) registerRootComponent(ToolsPage);
else void startApp();
