html,
body,
#root {
  height: 100%;
  margin: 0;
}

#root {
  display: flex;
  overflow: hidden;
}

@font-face {
  font-family: Bitter-SemiBold;
  src: url('@expo-google-fonts/bitter/600SemiBold/Bitter_600SemiBold.ttf');
}

@font-face {
  font-family: NotoSans-Regular;
  src: url('@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf');
}

@font-face {
  font-family: NotoSans-SemiBold;
  src: url('@expo-google-fonts/noto-sans/600SemiBold/NotoSans_600SemiBold.ttf');
}

@font-face {
  font-family: NotoSansDevanagari-Regular;
  src: url('@expo-google-fonts/noto-sans-devanagari/400Regular/NotoSansDevanagari_400Regular.ttf');
}

@font-face {
  font-family: NotoSansDevanagari-SemiBold;
  src: url('@expo-google-fonts/noto-sans-devanagari/600SemiBold/NotoSansDevanagari_600SemiBold.ttf');
}

@font-face {
  font-family: MaterialCommunityIcons;
  src: url('react-native-vector-icons/Fonts/MaterialCommunityIcons.ttf');
}

/* A phone falls back on its own Devanagari font for a Hindi name. A computer may have none. */
@font-face {
  font-family: Bitter-SemiBold;
  src: url('@expo-google-fonts/noto-sans-devanagari/600SemiBold/NotoSansDevanagari_600SemiBold.ttf');
  unicode-range: U+0900-097F;
}

@font-face {
  font-family: NotoSans-Regular;
  src: url('@expo-google-fonts/noto-sans-devanagari/400Regular/NotoSansDevanagari_400Regular.ttf');
  unicode-range: U+0900-097F;
}

@font-face {
  font-family: NotoSans-SemiBold;
  src: url('@expo-google-fonts/noto-sans-devanagari/600SemiBold/NotoSansDevanagari_600SemiBold.ttf');
  unicode-range: U+0900-097F;
}
