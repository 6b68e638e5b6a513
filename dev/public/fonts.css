/* The fonts that app.config.ts embeds in a phone build. Metro serves the files. */
@font-face {
  font-family: 'Inter';
  font-weight: 400;
  src: url('/assets/node_modules/@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf');
}
@font-face {
  font-family: 'Inter';
  font-weight: 500;
  src: url('/assets/node_modules/@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf');
}
@font-face {
  font-family: 'Inter';
  font-weight: 600;
  src: url('/assets/node_modules/@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf');
}
@font-face {
  font-family: 'Inter';
  font-weight: 700;
  src: url('/assets/node_modules/@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf');
}
@font-face {
  font-family: 'IBM Plex Mono';
  font-weight: 500;
  src: url('/assets/node_modules/@expo-google-fonts/ibm-plex-mono/500Medium/IBMPlexMono_500Medium.ttf');
}
@font-face {
  font-family: 'IBM Plex Mono';
  font-weight: 600;
  src: url('/assets/node_modules/@expo-google-fonts/ibm-plex-mono/600SemiBold/IBMPlexMono_600SemiBold.ttf');
}
