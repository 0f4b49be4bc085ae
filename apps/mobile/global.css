@tailwind base;
@tailwind utilities;
