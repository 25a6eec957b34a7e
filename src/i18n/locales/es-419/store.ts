import type { store as english } from '../en/store';

export const store: typeof english = {
  title: 'Tienda',
  product: 'Cortado sin anuncios',
  terms: 'Un solo pago, sin suscripción.',
  benefits: {
    noBanner: 'Sin anuncios en Proyectos ni en JShell',
    restorable: 'Restaura tu compra en cualquier teléfono con tu cuenta',
  },
  buy: 'Comprar',
  restore: 'Restaurar',
  removeAds: 'Quitar anuncios',
  purchased: 'Comprado',
  paid: { title: 'Ya no verás anuncios', message: 'Gracias por apoyar a Cortado.' },
  pending: {
    title: 'Pago pendiente',
    message: 'Seguirás viendo anuncios hasta que la tienda confirme tu pago.',
  },
  refunded: {
    title: 'Compra reembolsada',
    message: 'Volverás a ver anuncios. Puedes comprar de nuevo cuando quieras.',
  },
  ad: { badge: 'Anuncio', message: 'Gratis con anuncios' },
  errors: {
    PURCHASE_REFUSED: 'La tienda rechazó el pago. Revisa tu forma de pago y vuelve a intentarlo.',
    STORE_UNREACHABLE:
      'No se pudo conectar con la tienda. No se te cobró nada. Inténtalo más tarde.',
    NOTHING_TO_RESTORE: 'Esta cuenta no tiene compras para restaurar.',
  },
};
