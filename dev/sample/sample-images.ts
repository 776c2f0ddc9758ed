/** The contents of a 600 × 400 SVG for each sample picture. */
export const SAMPLE_IMAGES = {
  hills: `<path fill="#F3D9B6" d="M0 0h600v400H0z"/><circle cx="380" cy="130" r="56" fill="#E0784A"/>
    <path fill="#7D9A90" d="M0 270c110-110 200-90 290-10s210 60 310-50v190H0z"/>
    <path fill="#39585A" d="M0 340c140-90 280-70 420 0s150 0 180-20v80H0z"/>`,
  bread: `<path fill="#5B4636" d="M0 0h600v400H0z"/><ellipse cx="300" cy="285" rx="230" ry="62" fill="#EADFC9"/>
    <path fill="#D69B52" d="M150 265c0-100 70-150 150-150s150 50 150 150c-60 35-240 35-300 0z"/>
    <path stroke="#F7E6BD" stroke-width="14" stroke-linecap="round" d="M225 180l25 55m35-70l25 62m35-55l25 55"/>`,
  lamp: `<path fill="#CBD6D0" d="M0 0h600v400H0z"/><path fill="#9FB3AA" d="M0 310h600v90H0z"/>
    <path fill="#FBF1DC" d="M250 80h100l45 115H205z"/><path fill="#6B4A32" d="M292 195h16v110h-16zM245 300h110v18H245z"/>`,
  planets: `<path fill="#222A4D" d="M0 0h600v400H0z"/><circle cx="300" cy="200" r="34" fill="#F6C766"/>
    <g fill="none" stroke="#5E6AA3" stroke-width="4"><circle cx="300" cy="200" r="90"/><circle cx="300" cy="200" r="150"/></g>
    <circle cx="425" cy="118" r="16" fill="#9CCBE8"/><circle cx="222" cy="245" r="11" fill="#E98A68"/>`,
  tram: `<path fill="#B8D5E6" d="M0 0h600v400H0z"/><path fill="#E9B6A4" d="M70 50h130v300H70z"/>
    <path fill="#F2E3BE" d="M400 0h140v350H400z"/><path fill="#8B8377" d="M0 340h600v60H0z"/>
    <rect x="222" y="135" width="156" height="215" rx="34" fill="#EFB92E"/>
    <rect x="242" y="165" width="116" height="72" rx="10" fill="#3B4B5B"/><circle cx="300" cy="290" r="15" fill="#FFF8DE"/>`,
  plant: `<path fill="#F1DDD3" d="M0 0h600v400H0z"/><path fill="#B9694A" d="M240 260h120l-18 110h-84z"/>
    <g fill="#5A7247"><ellipse cx="300" cy="150" rx="34" ry="105"/>
    <ellipse cx="235" cy="185" rx="28" ry="85" transform="rotate(-36 235 185)"/>
    <ellipse cx="365" cy="185" rx="28" ry="85" transform="rotate(36 365 185)"/></g>`,
};

export type SampleImageName = keyof typeof SAMPLE_IMAGES;
