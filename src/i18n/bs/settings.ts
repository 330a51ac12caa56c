import type { settings as english } from '../en/settings';
import type { Translation } from '../translation';

export const settings: Translation<typeof english> = {
  app: 'Aplikacija',
  family: 'Porodica',
  account: 'Račun',
  appearance: 'Izgled',
  appearances: {
    system: 'Automatski',
    light: 'Svijetli',
    dark: 'Tamni',
  },
  notifications: 'Obavijesti',
  subscription: 'Pretplata',
  importCalendar: 'Uvezi kalendar',
  exportData: 'Izvezi podatke',
  terms: 'Uslovi korištenja',
  analytics: 'Dijeli analitiku',
  analyticsDetail: 'Koje ekrane otvaraš, nikad njihov sadržaj',
  privacy: {
    title: 'Privatnost ukratko',
    heading: 'Samo za porodicu',
    introduction:
      'Bez reklama i prodaje podataka. Svaki telefon prima samo ono što taj član smije vidjeti.',
    policy: 'Pročitaj pravila privatnosti',
    sections: {
      visibility: 'Ko šta vidi',
      retention: 'Šta čuvamo i koliko dugo',
    },
    topics: {
      plans: {
        title: 'Kalendar, zadaci i liste',
        text: 'Roditelji vide sve. Odrasli vide kalendar, zadatke i porodične liste. Djeca vide svoje i ono što je za cijelu porodicu. Pomoć u kući vidi samo dodijeljeno i podijeljeno. Posmatrači čitaju kalendar i podijeljene liste.',
      },
      chat: {
        title: 'Chat',
        text: 'Direktnu poruku vide samo dvije osobe u razgovoru. Ne vide je ni drugi roditelji. Roditelji biraju kome djeca i pomoć u kući smiju pisati.',
      },
      notes: {
        title: 'Bilješke',
        text: 'Autor bira ko vidi bilješku. Privatnu bilješku ne vide ni roditelji.',
      },
      care: {
        title: 'Zdravlje i škola',
        text: 'Roditelji vide oboje. Ako roditelj dozvoli, djeca vide svoje zapise, a odrasla osoba zdravstvene.',
      },
      location: {
        title: 'Lokacija',
        text: 'Lokaciju djeteta vide samo roditelji, i to samo ako su je uključili i telefon to dozvoljava. Dijete vidi svaki zahtjev. Odrasli se nikad ne lociraju.',
      },
      content: {
        title: 'Sadržaj porodice',
        text: 'Čuva se na našem serveru dok ga ne izbrišete. Šalje se šifrirano, ali ne s kraja na kraj. Odjava ga briše s ovog telefona.',
      },
      positions: {
        title: 'Bez historije lokacija',
        text: 'Samo posljednja lokacija, 7 dana. Sigurnosne obavijesti brišu se nakon 30 dana.',
      },
      deletion: {
        title: 'Izbrisan račun',
        text: 'Zatvara se odmah i briše u roku od 30 dana. Dijeljeni sadržaj ostaje porodici, pod imenom „Bivši član“.',
      },
      analytics: {
        title: 'Analitika',
        text: 'Isključena dok je odrasla osoba ne uključi. Naziv ekrana i vrijeme čuvaju se 90 dana i ne povezuju se s tvojim računom.',
      },
      crashes: {
        title: 'Izvještaji o greškama',
        text: 'Tehnički detalji greške mogu se poslati servisu Sentry, bez imena i sadržaja porodice.',
      },
    },
  },
  deleteAccount: {
    title: 'Izbriši račun',
    access: 'Odmah napuštaš sve svoje porodice i odjavljuješ se.',
    erased:
      'U roku od 30 dana brišu se tvoja prijava, poruke, privatne bilješke, fotografije i zdravstveni zapisi.',
    family: 'Porodica „{{name}}“ nema drugih članova pa se i ona briše.',
    submit: 'Izbriši moj račun',
    done: 'Tvoj račun je zatvoren i bit će izbrisan u roku od 30 dana.',
    transferTitle: 'Prvo prenesi vlasništvo',
    transferMessage:
      'Ti si vlasnik porodice „{{name}}“, a u njoj ima drugih članova. Predaj je drugom roditelju ili je izbriši.',
    switchTo: 'Pređi u porodicu „{{name}}“',
    childNote: 'Roditelj može izbrisati tvoj račun, na tvojoj stranici u odjeljku Članovi.',
  },
};
