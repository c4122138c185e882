@font-face {
  font-family: 'Metropolis-Bold';
  src: url('../src/assets/fonts/Metropolis-Bold.otf');
}

@font-face {
  font-family: 'Metropolis-Medium';
  src: url('../src/assets/fonts/Metropolis-Medium.otf');
}

@font-face {
  font-family: 'Metropolis-Regular';
  src: url('../src/assets/fonts/Metropolis-Regular.otf');
}

@font-face {
  font-family: 'Metropolis-SemiBold';
  src: url('../src/assets/fonts/Metropolis-SemiBold.otf');
}

@font-face {
  font-family: 'SourceSerif4-Bold';
  src: url('../src/assets/fonts/SourceSerif4-Bold.ttf');
}

@font-face {
  font-family: 'SourceSerif4-It';
  src: url('../src/assets/fonts/SourceSerif4-It.ttf');
}

@font-face {
  font-family: 'SourceSerif4-Regular';
  src: url('../src/assets/fonts/SourceSerif4-Regular.ttf');
}

@font-face {
  font-family: 'SourceSerif4-Semibold';
  src: url('../src/assets/fonts/SourceSerif4-Semibold.ttf');
}
