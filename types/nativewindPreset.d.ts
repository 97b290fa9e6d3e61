// The package ships an empty declaration file for this entry point.
declare module 'nativewind/preset' {
  const preset: Partial<import('tailwindcss').Config>;
  export default preset;
}
