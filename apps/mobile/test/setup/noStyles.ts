// Metro compiles the style sheet; under Jest class names stay as they are.
export {};
