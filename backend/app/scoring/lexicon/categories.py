"""The categories that the lexicon's files may use. Loading rejects any other value."""

from enum import StrEnum, auto


class Family(StrEnum):
    """What sort of thing an asset is."""

    PAIR = auto()
    CURRENCY = auto()
    COMMODITY = auto()
    CRYPTO = auto()
    INDEX = auto()
    COMPANY = auto()


class Casing(StrEnum):
    """How an alias must be written to mean its asset."""

    ANY = auto()
    PROPER = auto()  # It has another meaning in lower case: "apple".
    COMMON = auto()  # It is an everyday word: "target".
    UPPER = auto()  # It is a ticker.


class Kind(StrEnum):
    """What a term is."""

    ASSET = auto()
    UNCOVERED = auto()  # A market that Heft does not cover.
    NAME = auto()
    REGION = auto()
    BANK = auto()  # A body that sets policy, or one of its speakers.
    TOPIC = auto()
    CUE = auto()  # A word that states a direction.
    NEGATION = auto()
    SHORTFALL = auto()  # "less than expected"
    COMPARATOR = auto()
    CONNECTOR = auto()
    MARKER = auto()
    FILLER = auto()
    NUMBER = auto()
    WORD = auto()


class Role(StrEnum):
    """How a term behaves within its kind. Each lexicon file describes the roles that it uses."""

    NONE = auto()
    # Cues
    VERB = auto()
    NOUN = auto()
    ADJECTIVE = auto()
    PARTICLE = auto()
    LEVEL = auto()
    TRANSITIVE = auto()
    IMPACT = auto()
    REVERSER = auto()
    ORIGIN = auto()
    STOPPER = auto()
    FADE = auto()
    SURPRISE = auto()
    TONE = auto()
    SENTIMENT = auto()
    FLAT = auto()
    # Connectors
    CAUSE = auto()
    PREPOSITION = auto()
    CONTRAST = auto()
    CONCESSION = auto()
    PARALLEL = auto()
    LIST = auto()
    PREVIEW = auto()
    CONDITION = auto()
    COLON = auto()
    DASH = auto()
    # Comparators
    VERSUS = auto()
    COMPARISON = auto()
    REFERENCE = auto()
    # Markers
    FORECAST = auto()
    OPINION = auto()
    QUESTION = auto()
    TECHNICAL = auto()
    FILING = auto()
    SLIGHT = auto()
    SHARP = auto()
    UNRELATED = auto()
    UPCOMING = auto()
    CONDITIONAL = auto()
    OBSTACLE = auto()
    # Topics and regions
    AMBIGUOUS = auto()
    OUTAGE = auto()
    RESTRICTION = auto()
    STANCE = auto()
    PRODUCER = auto()
    # Other words
    PRICE = auto()
    CORPORATE = auto()
    SPEECH = auto()
    ANALYST = auto()
    CAUSATIVE = auto()
    ADVERBIAL = auto()
    INDUSTRY = auto()
    ASSOCIATE = auto()


class Topic(StrEnum):
    """What news is about."""

    RATES = auto()
    INFLATION = auto()
    JOBS = auto()
    GROWTH = auto()
    YIELDS = auto()
    POLITICS = auto()
    INTERVENTION = auto()
    STIMULUS = auto()
    RISK_APPETITE = auto()
    BANKING_STRESS = auto()
    GEOPOLITICS = auto()
    TRADE = auto()
    SUPPLY = auto()
    INVENTORIES = auto()
    DEMAND = auto()
    FLOWS = auto()
    EARNINGS = auto()
    GUIDANCE = auto()
    RATING = auto()
    CREDIT = auto()
    PAYOUTS = auto()
    REGULATION = auto()
    OPERATIONS = auto()
    DEALS = auto()
    MANAGEMENT = auto()
    PRODUCTS = auto()


class Scope(StrEnum):
    """The economy or commodity that a term belongs to."""

    US = auto()
    EU = auto()
    DE = auto()
    FR = auto()
    UK = auto()
    JP = auto()
    CH = auto()
    AU = auto()
    CA = auto()
    NZ = auto()
    CN = auto()
    HK = auto()
    ASIA = auto()
    OTHER = auto()  # An economy with no covered currency or index.
    OIL = auto()
    GOLD = auto()
    SILVER = auto()
    CRYPTO = auto()


COMMODITY_SCOPES = frozenset({Scope.OIL, Scope.GOLD, Scope.SILVER, Scope.CRYPTO})
# Each economy has its own driver for these topics.
REGIONAL_TOPICS = frozenset(
    {
        Topic.RATES,
        Topic.INFLATION,
        Topic.JOBS,
        Topic.GROWTH,
        Topic.YIELDS,
        Topic.POLITICS,
        Topic.INTERVENTION,
        Topic.STIMULUS,
    }
)
RISK_TOPICS = frozenset({Topic.RISK_APPETITE, Topic.BANKING_STRESS, Topic.GEOPOLITICS, Topic.TRADE})
