subskill: Form, Structure, and Sense
questions:
  - id: fss-051
    difficulty: easy
    topic: Sembène’s cinema
    passage: |-
      Senegalese author Ousmane Sembène worried that his novels, which were written in French, could reach only a small share of his country’s people. He therefore began making films in the 1960s and often took ______ to rural villages, where audiences gathered to watch and debate.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'it'
        mistake: |-
          You might be thinking of filmmaking in general, but what Sembène carried to the villages was “films,” and a plural noun can’t be replaced by “it.”
      - text: 'that'
        mistake: |-
          “That” points back to a single thing or idea. The sentence needs a word that can stand for several films.
      - text: 'them'
        correct: true
      - text: 'itself'
        mistake: |-
          “Itself” is singular, and it is used when a thing acts on itself. Here a person, Sembène, is acting on something else, his films.
    rationale: |-
      Ask what Sembène took to the villages. He took the “films” that he had begun making. That noun is plural, so the pronoun that replaces it must be the plural “them.”
      To check any pronoun, put the noun back in its place. “Took the films to rural villages” makes sense and shows you which number to match.

  - id: fss-052
    difficulty: hard
    topic: gliding paradise tree snakes
    passage: |-
      After launching itself from a branch, the paradise tree snake flattens its body and appears to swim through the air. Though easily dismissed by observers as a mere holdover from slithering along the ground, a habit of no more use to an airborne animal than pedaling would be to a falling cyclist, ______
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'the snake actually keeps itself from tumbling by undulating as it glides.'
        mistake: |-
          An animal is often the subject that such an opening needs, so this sounds natural. But it makes the snake itself “a habit” and a holdover from slithering.
      - text: 'the snake’s undulation actually keeps the animal from tumbling as it glides.'
        correct: true
      - text: 'the snake’s stability in a glide actually depends on this undulation.'
        mistake: |-
          The subject here is “stability,” which isn’t a habit or something carried over from slithering. The motion being described is stranded at the end.
      - text: 'the undulating snake is actually kept from tumbling by this motion.'
        mistake: |-
          “Undulating” names the right movement, but only as an adjective. The noun that receives the opening description is still “snake,” and a snake is not a habit.
    rationale: |-
      Work out what the long opening describes. Something is dismissed as “a mere holdover from slithering” and “a habit.” That has to be a movement, not an animal, so the movement must be the subject that follows.
      In “the snake’s undulation,” the subject is “undulation,” the side-to-side motion. A possessive after an opening modifier isn’t automatically an error. What counts is the noun that it leads to.

  - id: fss-053
    difficulty: easy
    topic: tradable fishing quotas
    passage: |-
      To prevent overfishing, Iceland limits the total amount of cod that may be caught each year. The government ______ this total into shares called quotas, which the owners of fishing boats may either use themselves or sell to others.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'divides'
        correct: true
      - text: 'dividing'
        mistake: |-
          An “-ing” form needs a helper such as “is” before it can serve as a main verb. “The government dividing this total” is only a fragment.
      - text: 'to divide'
        mistake: |-
          This echoes “To prevent” in the first sentence, but an infinitive can’t be a main verb. The government would be left with no action.
      - text: 'having divided'
        mistake: |-
          “Having divided” sets up an earlier step and makes readers wait for what the government did next. The sentence ends without ever telling them.
    rationale: |-
      The second sentence has a subject, “The government,” and needs a main verb to go with it. The later verbs, “may use” and “sell,” belong to the boat owners in the “which” clause.
      Only “divides” can do the job. Try reading just the subject and your choice together: “The government divides this total” stands as a complete statement.

  - id: fss-054
    difficulty: medium
    topic: aerogel insulation
    passage: |-
      Silica aerogel looks as insubstantial as smoke, yet a thin slab of it can shield a hand from a flame. Within the material’s delicate framework of linked particles, and largely responsible for its performance as an insulator, ______ billions of pores, each too narrow for air to circulate in.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'lie'
        correct: true
      - text: 'lies'
        mistake: |-
          “Framework,” “performance,” and “insulator” are all singular and all come before the blank, but each sits in a prepositional phrase and can’t be the subject.
      - text: 'is lying'
        mistake: |-
          This singular verb might seem to go with “each,” but “each” only begins an added description. The things located in the framework are “billions of pores.”
      - text: 'has lain'
        mistake: |-
          “Lain” is a correct form of “lie,” which can make this look like the careful choice. The helper “has” is singular, though, and the subject is plural.
    rationale: |-
      Everything before the blank tells where something is and what it’s responsible for. The something itself comes afterward: “billions of pores.” Flip the sentence and you get “Billions of pores lie within the material’s delicate framework.”
      If a sentence begins with a word like “within” and reaches its verb without a subject, look to the right of the verb.

  - id: fss-055
    difficulty: hard
    topic: sijo structure
    passage: |-
      The sijo, a verse form that flourished in Joseon-era Korea, consists of three lines, the first two of ______ an expectation that the listener has every reason to think will be fulfilled and the last, whose opening syllables typically deliver a twist, devoted to overturning it.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'which raise'
        mistake: |-
          This sounds perfect until you reach the second half. “The last…devoted to overturning it” has no full verb (it would need “is”), so the halves joined by “and” don’t match.
      - text: 'them raise'
        mistake: |-
          “The first two of them raise an expectation” could stand as a sentence, so attaching it to “consists of three lines” with only a comma creates a splice.
      - text: 'which raising'
        mistake: |-
          The participle matches “devoted,” but “which” begins a clause that must have a full verb. “The first two of which raising” never gets one.
      - text: 'them raising'
        correct: true
    rationale: |-
      The main clause ends at “three lines.” Two descriptions follow, joined by “and.” Without its interruption, the second is “the last…devoted to overturning it,” a noun phrase plus a participle. The first must be built the same way: “the first two of them raising an expectation.”
      When the blank is in the first half of a pair, let the second half determine its form.

  - id: fss-056
    difficulty: easy
    topic: Esperanto congresses
    passage: |-
      Esperanto, an invented language, was designed to be easy for anyone to learn. At the first World Esperanto Congress, held in France in 1905, nearly seven hundred ______ discovered that they could converse without the help of interpreters.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'speaker’s from many nations'
        mistake: |-
          “Nations” is right, but “speaker’s” means belonging to one speaker. The sentence is counting nearly seven hundred people, so it needs a plain plural.
      - text: 'speakers from many nation’s'
        mistake: |-
          “Speakers” is right, but an apostrophe doesn’t make a word plural. “Nation’s” would have to be followed by something that a nation owns.
      - text: 'speakers from many nations'
        correct: true
      - text: 'speakers’ from many nations’'
        mistake: |-
          Apostrophes after the “s” turn both plurals into possessives, yet neither the speakers nor the nations are said to possess anything here.
    rationale: |-
      “Seven hundred” and “many” tell you that both nouns are plural. Next, check whether either one owns something. “Speakers” is followed by “from,” and “nations” is followed by the verb “discovered,” so neither does.
      Both should be ordinary plurals. Add an apostrophe only when you can name the thing that belongs to the noun.

  - id: fss-057
    difficulty: hard
    topic: desire paths
    passage: |-
      A campus’s sidewalks show where its designers expected people to go. Worn into the turf by a student body with no patience for a right angle, and quick to reappear whenever a groundskeeper reseeds the lawn, ______
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'the bare tracks that planners call desire paths and that show where people really go.'
        mistake: |-
          The tracks are just what the opening describes, so this passes the usual modifier test. But “call” and “show” both sit in “that” clauses, leaving no main verb.
      - text: 'desire paths’ persistence shows planners where people on campus really want to go.'
        mistake: |-
          The paths seem to follow the comma, but only as a possessive. The subject is “persistence,” a quality that can’t be worn into turf or erased by reseeding.
      - text: 'lies the hurried walker’s revisions of that design, the tracks known as desire paths.'
        mistake: |-
          The subject can follow the verb here, but the two must still agree. “Walker’s” is only a possessive, and the plural “revisions” can’t take “lies.”
      - text: 'lie the hurried walker’s revisions of that design, the tracks known as desire paths.'
        correct: true
    rationale: |-
      The opening describes the paths, so they must be the subject, and that subject needs a main verb. A subject may come after its verb, as in “Hidden in the grass lie two coins.” Here the usual order would be “The hurried walker’s revisions…lie worn into the turf,” and the plural “revisions” takes “lie.”
      Finding the right noun after a modifier isn’t enough. Confirm that the result is a complete sentence.

  - id: fss-058
    difficulty: medium
    topic: Muybridge’s motion studies
    passage: |-
      In 1878, Eadweard Muybridge used a row of cameras to photograph a galloping horse. The positions that the animal’s legs assumed when it was entirely off the ground looked nothing like ______ in the typical painting of the day, which showed a horse stretched out like a rocking toy.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'that depicted'
        mistake: |-
          The nearby “ground” and “painting” are singular, but neither is what’s being compared. The pronoun stands for “positions,” so it has to be plural.
      - text: 'this depicted'
        mistake: |-
          “This” might seem to point to the horse or the photograph, but leg positions must be compared with other positions, and a singular pronoun can’t stand for them.
      - text: 'them depicted'
        mistake: |-
          “Them” is plural, but it would mean the very same positions, and it can’t take a describing phrase like “depicted in the typical painting” here.
      - text: 'those depicted'
        correct: true
    rationale: |-
      Trim the sentence to its comparison: “The positions…looked nothing like ______ in the typical painting.” Real positions are being compared with painted positions, so the pronoun replaces a plural noun.
      “Those” is the plural pronoun for a different set of the same kind of thing. In comparisons, go back to the first item’s main noun to choose between “that” and “those.”

  - id: fss-059
    difficulty: hard
    topic: orbital debris
    passage: |-
      Minuscule though most of ______ constituent pieces are—flecks of paint, slivers of metal, droplets of leaked coolant—the engineers who design satellites cannot afford to ignore the debris that thousands of launches have left in low orbits, where objects routinely meet at speeds of several kilometers per second.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'their'
        mistake: |-
          Plurals surround the blank, and “engineers” is the main subject. But flecks and droplets aren’t pieces of the engineers; they make up “the debris,” which is singular.
      - text: 'its'
        correct: true
      - text: 'it’s'
        mistake: |-
          The number is right, and the apostrophe may look possessive. This word means “it is,” however, and “most of it is constituent pieces are” falls apart.
      - text: 'whose'
        mistake: |-
          “Whose” shows possession without forcing you to pick a number, but it must follow the noun that it describes. Nothing comes before it here to serve as that noun.
    rationale: |-
      This pronoun appears long before the noun that it stands for. Ask what the paint, metal, and coolant are the constituent pieces of. They make up “the debris.”
      “Debris” names a mass of material and is singular, despite its final “s” (you’d say “the debris is dangerous”), so the possessive is “its.” When a pronoun opens a sentence, let meaning pick its noun, which may not be the subject.

  - id: fss-060
    difficulty: easy
    topic: Savitribai Phule’s schools
    passage: |-
      In 1848, when few girls in India received any formal education, Savitribai Phule and her husband opened a school for girls in the city of Pune. Among the subjects taught there ______ mathematics, science, and social studies.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'was'
        mistake: |-
          “Was” would work if mathematics were the only subject named. The list goes on to include two more, and three things together are plural.
      - text: 'is'
        mistake: |-
          “Is” misses in two ways: it’s singular although three subjects are listed, and it’s in the present although the text describes a school of the 1840s.
      - text: 'were'
        correct: true
      - text: 'has been'
        mistake: |-
          “Has” goes with a singular subject, so it can’t match a list of three fields of study joined by “and.”
    rationale: |-
      In this sentence the verb comes before the words that it agrees with. Turn it around: “Mathematics, science, and social studies ______ among the subjects taught there.”
      Items joined by “and” form a plural subject, and the events are in the past, so the verb is “were.” Read a whole list before you choose, not just its first item.

  - id: fss-061
    difficulty: medium
    topic: grunion spawning tides
    passage: |-
      California grunion ride the highest tides ashore and bury their eggs in the sand, where the embryos develop until waves free them. When a volunteer dug into one beach last June, she uncovered eggs that ______ there for nine days and that now, jostled in a jar of seawater, hatched within minutes.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'had been incubating'
        correct: true
      - text: 'have been incubating'
        mistake: |-
          “For nine days” and “now” make this tempting, but it would mean that the eggs are still in the sand today. They were dug up last June.
      - text: 'are incubating'
        mistake: |-
          The first sentence uses the present for general facts about grunion. The second tells of one past occasion, and those particular eggs have already hatched.
      - text: 'will have incubated'
        mistake: |-
          This form counts up to a moment in the future. The nine days ended when the volunteer dug into the beach, an event that is over.
    rationale: |-
      The second sentence is set last June, as “dug,” “uncovered,” and “hatched” show. The nine days in the sand came before the digging.
      For an action that continued up to a moment in the past, use “had been” with the “-ing” form. Don’t be thrown by “now,” which in a past-tense story means “at that point.”

  - id: fss-062
    difficulty: hard
    topic: demographic dividend
    passage: |-
      When birth rates fall, countries pass through a period in which working-age adults far outnumber dependents. The resulting economic boost, known as the demographic dividend, is not automatic, however: just how much additional growth these ______ schooling has managed to supply.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'societies experience depends on the skills their young adults’'
        correct: true
      - text: 'societies’ experience depends on the skills their young adults’'
        mistake: |-
          “These societies’ experience depends” sounds fine in isolation. But it turns “experience” into a noun, leaving “how much additional growth” with no verb to complete it.
      - text: 'societies experience depends on the skills their young adults'
        mistake: |-
          The first noun is right, and “the skills their young adults” seems headed for a verb. The next word is “schooling,” though, and that belongs to the adults.
      - text: 'societies’ experience depends on the skills their young adult’s'
        mistake: |-
          The first apostrophe mistakes the verb “experience” for something owned, and the second shrinks the workforce of several countries to a single young adult.
    rationale: |-
      Decide what job the word after each noun is doing. In “how much additional growth these societies experience,” “experience” is a verb: societies experience growth. So “societies” is a plain plural.
      In “the skills their young adults’ schooling has managed to supply,” “schooling” is a noun, and it belongs to many adults. Words like “experience” can be nouns or verbs, so read the full clause before adding an apostrophe.

  - id: fss-063
    difficulty: medium
    topic: packrat middens
    passage: |-
      Desert packrats pile twigs, seeds, and leaves into heaps called middens, some of which have survived in dry caves for 40,000 years. Comparing the plant fragments in middens of different ages with the species that grow near the same caves today ______ scientists to trace changes in a region’s climate.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'allow'
        mistake: |-
          “Fragments,” “middens,” “species,” and “caves” all pull toward a plural verb. They are things involved in the comparing, but the act of comparing is the subject.
      - text: 'allows'
        correct: true
      - text: 'have allowed'
        mistake: |-
          The tense would be reasonable, and it echoes “have survived.” But “have” needs a plural subject, and this sentence is about a single activity.
      - text: 'are allowing'
        mistake: |-
          “Today” may suggest an action in progress, but that word only says when the species grow. The plural “are” doesn’t agree with “Comparing.”
    rationale: |-
      What lets scientists trace the changes? It’s the activity named at the start of the sentence: “Comparing” one set of plants with another.
      An “-ing” phrase used as a subject is singular, however many plural nouns it contains. Replace the whole phrase with “it” and the answer is easy to hear: “It allows scientists to trace changes.”

  - id: fss-064
    difficulty: easy
    topic: seahorse tail structure
    passage: |-
      Most animal tails are round in cross section, but a seahorse’s is square. The bony plates that surround the tail ______ past one another when squeezed, protecting the spine inside from the bite of a predator.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'sliding'
        mistake: |-
          “Sliding” matches “protecting,” but neither can be a main verb. With both in the “-ing” form, the sentence never makes a statement about the plates.
      - text: 'to slide'
        mistake: |-
          “Surround the tail to slide” may sound like a purpose, but it just lengthens the description of the plates and leaves the sentence unfinished.
      - text: 'slide'
        correct: true
      - text: 'having slid'
        mistake: |-
          This form gives background for a main action, as in “having slid apart, the plates spring back.” Here there is no main action for it to introduce.
    rationale: |-
      The subject is “The bony plates.” The words “that surround the tail” only identify which plates, and “protecting the spine” adds a result. The sentence still lacks a main verb.
      “Slide” supplies it: the plates slide past one another. A verb inside a “that” clause never counts as the main verb, so set such clauses aside when you check for a complete sentence.

  - id: fss-065
    difficulty: hard
    topic: New England ice trade
    passage: |-
      Nineteenth-century merchants who shipped New England pond ice as far as India needed cheap insulation, and they found it heaped outside the region’s sawmills. Packed tightly around the blocks in a ship’s hold, these ______ exposure to the heat of the open ocean.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'businesses refuse could preserve much of a cargo through four months’'
        mistake: |-
          “These businesses refuse” reads at first like a subject and verb. But the verb is “could preserve”; “refuse” is a noun meaning waste, and it needs a possessive before it.
      - text: 'businesses’ refuse could preserve much of a cargo through four months'
        mistake: |-
          “Through four months” sounds complete until you reach “exposure.” A length of time that measures the next noun takes an apostrophe, as in “a day’s work.”
      - text: 'businesses’ refuse could preserve much of a cargo through four months’'
        correct: true
      - text: 'business’s refuse could preserve much of a cargo through four months’'
        mistake: |-
          “Business’s” sounds identical to the plural possessive, but it refers to one company. “These” and “sawmills” show that the waste came from several.
    rationale: |-
      Here “refuse” is a noun meaning waste, the sawdust of several sawmills. That makes the first possessive plural: “these businesses’ refuse.”
      The second noun needs an apostrophe too, because “four months’ exposure” means exposure of four months. If you’re unsure about a time expression, try it in the singular. You would say “one month’s exposure,” so the plural is “months’.”

  - id: fss-066
    difficulty: easy
    topic: mbira patterns
    passage: |-
      The mbira, an instrument of the Shona people of Zimbabwe, has rows of metal keys fastened to a wooden board. Plucking the keys with both thumbs and one forefinger, ______
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'repeating patterns are woven into a melody by the player.'
        mistake: |-
          The player is mentioned, but too late. With “patterns” right after the comma, the sentence says that the patterns have thumbs and pluck the keys.
      - text: 'a melody is woven from the player’s repeating patterns.'
        mistake: |-
          A melody is what the plucking produces. Putting it first makes the melody seem to be the one doing the plucking.
      - text: 'the player weaves repeating patterns into a melody.'
        correct: true
      - text: 'the mbira lets the player weave repeating patterns into a melody.'
        mistake: |-
          The mbira is the text’s topic, so it feels like a natural subject. But an instrument can’t pluck its own keys with its fingers.
    rationale: |-
      The sentence opens with an action, “Plucking the keys with both thumbs and one forefinger,” without saying who performs it. Whoever does must be named right after the comma.
      Only a person has thumbs, so the subject has to be “the player.” When a sentence starts with an “-ing” phrase, ask who is doing that and expect the answer next.

  - id: fss-067
    difficulty: medium
    topic: index fund growth
    passage: |-
      An index fund simply holds all the stocks on a given list instead of paying analysts to pick winners. The first such fund for ordinary investors drew little interest in 1976, but the strategy, long derided by professional stock pickers, has since proved ______ worth, attracting trillions of dollars.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'its'
        correct: true
      - text: 'they’re'
        mistake: |-
          “Proved they’re worth” sounds like the start of “they’re worth buying.” Nothing follows to finish that idea, because “worth” is a noun here and needs a possessive.
      - text: 'it’s'
        mistake: |-
          This is short for “it is.” “Has proved it is worth” leaves you asking “worth what?” and the comma cuts off any answer.
      - text: 'their'
        mistake: |-
          The plural “stock pickers” is the nearest noun, but they were the doubters. What has shown its value and attracted the money is one “strategy.”
    rationale: |-
      To prove one’s worth is to show one’s value, so the blank needs a possessive. The thing that has done the proving is “the strategy,” which is singular; the phrase about stock pickers merely describes it.
      The singular possessive is “its,” with no apostrophe. Whenever a contraction is offered, expand it and read on to the next punctuation mark to see whether it still makes sense.

  - id: fss-068
    difficulty: hard
    topic: dub studio mixing
    passage: |-
      In the early 1970s, Kingston engineer King Tubby helped create dub by treating the mixing board as an instrument. ______ the vocals from a recording and let the drums dissolve into echo, a procedure that he refined and that producers worldwide have since adopted, and the bass line listeners once took for accompaniment becomes the song.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'Strip'
        correct: true
      - text: 'If you strip'
        mistake: |-
          The meaning is conditional, but an “if” clause attaches directly to its main clause. Here “and” comes before “the bass line…becomes,” so the first part must stand on its own.
      - text: 'To strip'
        mistake: |-
          “To strip…and let” could be a subject or express a purpose. But no verb arrives for that subject, and a purpose phrase can’t be joined to a clause by “and.”
      - text: 'Having stripped'
        mistake: |-
          This seems to lead to a statement about King Tubby, but none comes. The phrase is left dangling, with “and” linking it to a complete clause about the bass line.
    rationale: |-
      The sentence ends with “and” plus a complete clause: “the bass line…becomes the song.” What precedes that “and” must be a complete clause too. A command qualifies, since its subject is an understood “you”: “Strip the vocals…and let the drums dissolve.”
      A command followed by “and” can express a condition, as in “Press the switch, and the light comes on.” Check how the clauses are joined before choosing an opening.

  - id: fss-069
    difficulty: easy
    topic: perovskite solar cells
    passage: |-
      Solar cells made from crystals called perovskites are light, efficient, and potentially cheap to produce. However, there ______ still one major obstacle to their widespread use: the crystals tend to break down when they are exposed to moisture and heat.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'are'
        mistake: |-
          The text is full of plurals such as “cells” and “crystals,” but this verb goes with “one major obstacle,” which is singular.
      - text: 'is'
        correct: true
      - text: 'were'
        mistake: |-
          “Were” is plural, so it can’t go with “one major obstacle.” It also moves into the past a problem that the text says exists now.
      - text: 'have been'
        mistake: |-
          “Have been” suggests a continuing problem, which suits the meaning, but “have” needs a plural subject and only a single obstacle is named.
    rationale: |-
      In a sentence that starts with “there is” or “there are,” the word “there” isn’t what the verb agrees with. The real subject comes after the verb.
      Here that subject is “one major obstacle.” It’s singular, and the passage is in the present tense, so “is” fits. Look ahead to see what is being said to exist, and count it.

  - id: fss-070
    difficulty: hard
    topic: Abeokuta Women’s Union
    passage: |-
      In the 1940s, Nigeria’s Abeokuta Women’s Union challenged the taxes imposed by colonial authorities. The impact of the marches, vigils, and market closures that the union eventually directed against those authorities, whose concessions included suspending the most resented levies, has struck historians as far exceeding ______ earlier petitions.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'those of its'
        mistake: |-
          “Its” is right, and “those” seems to echo the marches and vigils. But the thing being compared is their “impact,” a singular noun at the start of the sentence.
      - text: 'that of their'
        mistake: |-
          “That” is right, but the petitions came from the union, which is singular. “Their” would hand them to the authorities or the historians instead.
      - text: 'those of their'
        mistake: |-
          With so many plurals nearby, two plural pronouns sound natural. Both have singular nouns to match, though: “impact” for the first and “union” for the second.
      - text: 'that of its'
        correct: true
    rationale: |-
      Two pronouns need two separate checks. Spell the comparison out: the impact of the marches exceeded *the impact* of *the union’s* earlier petitions.
      “Impact” is singular, so it becomes “that.” The union is one organization, however many members it had, so its possessive is “its.” Restoring the nouns keeps you from matching a pronoun to whatever word happens to be closest.

  - id: fss-071
    difficulty: medium
    topic: fishers’ mobile phone prices
    passage: |-
      After mobile phones reached the coast of Kerala, India, in the late 1990s, fishing crews could call several markets before deciding where to land. The wide gaps in the price of a sardine catch that had once separated one town’s market from the next ______ largely erased as a result.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'was'
        mistake: |-
          “Price,” “catch,” and “market” are singular and closer to the blank, but none of them was erased. They all belong to phrases that describe the gaps.
      - text: 'were'
        correct: true
      - text: 'has been'
        mistake: |-
          “As a result” can go with this tense, but “has” is singular. It would match “the next,” which is only the end of a descriptive clause.
      - text: 'was being'
        mistake: |-
          A gradual change might be described with “being,” yet the helper still has to agree with its subject, and “gaps was being erased” doesn’t.
    rationale: |-
      Ask what was erased. It wasn’t the price or the market; it was “the wide gaps.” Everything from “in the price” through “the next” just tells you which gaps.
      Put subject and verb side by side, and you get “The wide gaps were largely erased.” In a long subject, the noun that controls the verb usually comes before the first preposition.

  - id: fss-072
    difficulty: hard
    topic: Lagrange points
    passage: |-
      At five locations called Lagrange points, a small body can keep pace with a planet circling the Sun. That objects nudged away from two of these points, one leading the planet and the other trailing it, tend to loop around them rather than drift off ______ for the thousands of asteroids that share Jupiter’s orbit.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'accounting'
        mistake: |-
          If you took “objects…tend” as the main clause, a participle seems right. But the opening “That” makes the whole clause a subject, which still needs a verb.
      - text: 'to account'
        mistake: |-
          “Drift off to account” runs smoothly, but objects don’t drift in order to explain something, and an infinitive leaves the sentence without a main verb.
      - text: 'accounts'
        correct: true
      - text: 'which accounts'
        mistake: |-
          “Which accounts for” often comments on a complete statement. Because of the initial “That,” no complete statement has been made, so this produces a long fragment.
    rationale: |-
      The second sentence begins with “That,” meaning “the fact that.” Everything from there through “drift off” is one long subject: the fact that objects tend to loop around those points.
      That subject needs a main verb, and “accounts” provides it. To test a sentence like this, swap the whole opening clause for “This”: “This accounts for the thousands of asteroids.”

  - id: fss-073
    difficulty: easy
    topic: ballot order effects
    passage: |-
      Candidates listed first on a ballot often receive a few extra votes simply because of their position. Why ______ some voters favor the top name? One explanation is that people who know little about a race settle for the first acceptable option they see.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'does'
        mistake: |-
          “Why does” is a familiar way to begin a question, but it works only with a singular subject. “Some voters” is plural.
      - text: 'is'
        mistake: |-
          “Is” doesn’t agree with the plural “voters,” and it can’t act as the helper for the plain verb “favor.”
      - text: 'has'
        mistake: |-
          “Has” would need a singular subject and the form “favored.” This question has a plural subject and the form “favor.”
      - text: 'do'
        correct: true
    rationale: |-
      In a question, the helping verb comes before its subject, but the two must still agree. The subject here is “some voters,” which is plural.
      Turn the question into a statement to hear the match: “Some voters do favor the top name.” The same helper, “do,” belongs in the question. That trick works for nearly any question whose verb you’re unsure about.

  - id: fss-074
    difficulty: medium
    topic: hailstone layers
    passage: |-
      Sliced in half, a large hailstone reveals rings like an onion’s. The cloudy layers, which form when droplets freeze onto the stone almost instantly, owe ______ milky appearance to trapped air, whereas clear ice builds up when water freezes slowly enough for the air to escape.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'its'
        mistake: |-
          “The stone” is the nearest noun, and “appearance” is singular. But the milky look belongs to the “cloudy layers,” the plural subject of “owe.”
      - text: 'they’re'
        mistake: |-
          This has the right number and the right sound, but it means “they are,” and “owe they are milky appearance” is nonsense.
      - text: 'it’s'
        mistake: |-
          An apostrophe signals possession on nouns but not on pronouns. “It’s” means “it is,” and it is singular where the sentence needs a plural.
      - text: 'their'
        correct: true
    rationale: |-
      Lift out the clause between the commas and the sentence reads, “The cloudy layers…owe ______ milky appearance to trapped air.” The appearance belongs to the layers, so you need the plural possessive “their.”
      A possessive pronoun takes its number from the owner. It doesn’t matter that the thing owned, “appearance,” is singular or that a singular noun stands closer.

  - id: fss-075
    difficulty: hard
    topic: Aztec chinampas
    passage: |-
      Chinampas, raised plots of the kind that Aztec farmers built in the shallow lakes of the Valley of Mexico, are still cultivated today. Whereas the surrounding ______ support stretches across nearly the whole year, thanks to the canals that keep the soil moist.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'slopes may last little longer than the summer rains, the growing season these plots'
        mistake: |-
          “The surrounding slopes may last” looks like an ordinary subject and verb, but it says that the hills themselves vanish after the rains. Their growing season is what ends.
      - text: 'slopes’ may last little longer than the summer rains, the growing season these plots'
        correct: true
      - text: 'slopes’ may last little longer than the summer rains, the growing season these plots’'
        mistake: |-
          The first possessive is right, and “these plots’ support” sounds natural. But “support” is a verb here; treating it as a noun leaves “the growing season” unconnected to the sentence.
      - text: 'slopes may last little longer than the summer rains, the growing season these plots’'
        mistake: |-
          The apostrophe is on the wrong noun. The slopes possess a growing season, named later in the sentence, while the plots simply perform the action of supporting one.
    rationale: |-
      The sentence contrasts two growing seasons but names that noun only the second time. Fill it in earlier: “the surrounding slopes’ *growing season* may last little longer than the summer rains.” Then restore a dropped “that”: “the growing season *that* these plots support stretches across nearly the whole year.” “Plots” is a subject and takes no apostrophe.
      A possessive can stand alone even before the thing owned has been mentioned.
