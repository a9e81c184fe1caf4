@tailwind base;
@tailwind components;
@tailwind utilities;

body {
  background-color: theme('colors.canvas');
  color-scheme: dark;
}
