subskill: Form, Structure, and Sense
questions:
  - id: fss-076
    difficulty: medium
    topic: renga collaboration
    passage: |-
      When the Japanese poet Sōgi and two companions gathered in 1488 to compose a renga, they took turns adding stanzas, each of which shifted the scene. Anyone who begins their hundred-stanza poem today ______ through the seasons several times before the last line arrives.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'will have passed'
        correct: true
      - text: 'had passed'
        mistake: |-
          The word “before” often goes with “had,” but only when both events are in the past. Here the last line “arrives,” for someone reading today.
      - text: 'passed'
        mistake: |-
          This matches “gathered” and “took” in the first sentence. The second sentence has left 1488 behind and describes a reader who is starting now.
      - text: 'would have been passing'
        mistake: |-
          This form describes something imagined or supposed about the past. It clashes with the present-tense verbs “begins” and “arrives” in the same sentence.
    rationale: |-
      The second sentence moves from 1488 to a reader who “begins” the poem “today.” That reader’s trip through the seasons will be complete before a later moment, when the last line arrives. An action finished before a future point takes “will have.”
      Take your time cues from the sentence that holds the blank, since a passage can change time frames.

  - id: fss-077
    difficulty: easy
    topic: Cunningham’s chance choreography
    passage: |-
      Most choreographers decide for themselves which step should follow which, but Merce Cunningham often left such decisions to chance. Hoping to discover combinations of movements that he would never have thought of on his own, ______
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'the order of a dance’s steps was set by tossing coins.'
        mistake: |-
          This makes “the order” the thing that is hoping to discover new combinations. Only a person can hope, and this version names no one.
      - text: 'Cunningham tossed coins to set the order of a dance’s steps.'
        correct: true
      - text: 'coins were tossed by Cunningham to set the order of a dance’s steps.'
        mistake: |-
          Cunningham is mentioned, but too late. The noun right after the comma is “coins,” so the sentence says that the coins were hoping.
      - text: 'Cunningham’s coin tosses set the order of a dance’s steps.'
        mistake: |-
          His name comes first, but only as a possessive. The subject is “coin tosses,” which can’t hope for anything or be called “he.”
    rationale: |-
      Ask who was “hoping to discover combinations of movements.” It was Cunningham, so he must be the subject that follows the comma: “Cunningham tossed coins.”
      An opening description attaches itself to the subject of the main clause. If that subject can’t perform the action described, the modifier dangles and the sentence says something unintended.

  - id: fss-078
    difficulty: hard
    topic: city size distributions
    passage: |-
      Although economists combing through census records have detected ______ of India and the United States, the tendency of cities’ populations to vary inversely with their ranks—second-place cities having roughly half as many residents as first-place ones—still lacks an agreed-upon explanation.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'them in urban systems as dissimilar as those'
        mistake: |-
          Plurals such as “records,” “populations,” and “ranks” make “them” sound natural. What economists have detected, though, is the singular “tendency” named after the comma.
      - text: 'it in urban systems as dissimilar as those'
        correct: true
      - text: 'it in urban systems as dissimilar as that'
        mistake: |-
          “It” correctly anticipates “tendency,” but the second pronoun needn’t match the first. It stands for two dissimilar “systems,” one in each country, so it must be plural.
      - text: 'them in urban systems as dissimilar as that'
        mistake: |-
          Each pronoun has the number that the other needs. One tendency has been detected, and two urban systems are being compared with each other.
    rationale: |-
      The first pronoun points ahead. Economists have detected “the tendency,” which is singular, so you need “it.” The second pronoun replaces “urban systems”: systems as dissimilar as *the systems* of India and the United States. That calls for “those.”
      Test each pronoun separately by putting its noun in its place, and remember that in an opening clause the noun may not have appeared yet.

  - id: fss-079
    difficulty: easy
    topic: hippocampal grid cells
    passage: |-
      Next to the brain’s hippocampus lies a region containing neurons known as grid cells. As a rat explores an enclosure, each of these cells ______ at a series of evenly spaced locations, creating a pattern that helps the animal keep track of where it is.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'firing'
        mistake: |-
          This matches “creating” later in the sentence, but an “-ing” word can’t be a main verb without a helper. The result is a fragment.
      - text: 'to fire'
        mistake: |-
          An infinitive can express a purpose, but it can’t tell you what the subject does. “Each of these cells” is left without a verb.
      - text: 'having fired'
        mistake: |-
          This phrase could add background to a clause that was already complete. Here it leaves you waiting for a main verb that never comes.
      - text: 'fires'
        correct: true
    rationale: |-
      The opening words, “As a rat explores an enclosure,” can’t stand alone, and neither can the closing phrase that starts with “creating.” The main clause must come between them. Its subject, “each of these cells,” needs a real verb: “fires.”
      Strip away the introductory and trailing parts, and check that what remains is a full sentence.

  - id: fss-080
    difficulty: medium
    topic: Chimú Chan Chan
    passage: |-
      Chan Chan, the adobe capital of the Chimú state, stands on Peru’s northern coast. The maze of narrow corridors leading to the storerooms in its royal compounds, together with the towering walls that surround those compounds, ______ that the city’s rulers closely controlled access to their goods.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'suggests'
        correct: true
      - text: 'suggest'
        mistake: |-
          The maze and the walls feel like two subjects. But “together with” doesn’t work like “and”; it adds a side remark and leaves the subject singular.
      - text: 'have suggested'
        mistake: |-
          “Have” would suit “corridors,” “storerooms,” or “compounds.” Each of those nouns sits inside a descriptive phrase, so none of them controls the verb.
      - text: 'are suggesting'
        mistake: |-
          The plural “walls” is fresh in your ear, but it belongs to the interruption between the commas. Without that interruption you get “the maze are suggesting.”
    rationale: |-
      The subject is “the maze.” The words “of narrow corridors leading to the storerooms” only describe it, and the phrase beginning “together with” is an aside set off by commas. A singular subject takes “suggests.”
      Phrases introduced by “together with,” “along with,” or “as well as” never make a singular subject plural. Cross them out before you choose.

  - id: fss-081
    difficulty: hard
    topic: sea slug stolen chloroplasts
    passage: |-
      The sea slug *Elysia chlorotica* feeds on algae and stores their chloroplasts in its own cells. That the structures the slug steals, each one cut off from the algal nucleus that normally supplies it with protein, ______ biologists, who have yet to explain the feat fully.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'keeps functioning for months intrigues'
        mistake: |-
          “Slug,” “each one,” and “nucleus” all pull you toward “keeps.” The things that go on functioning, however, are “the structures,” which need a plural verb.
      - text: 'keep functioning for months intrigue'
        mistake: |-
          This makes both verbs agree with “structures.” But what interests biologists is the whole fact introduced by “That,” and such a clause counts as singular.
      - text: 'keeps functioning for months intrigue'
        mistake: |-
          Each verb here follows a nearby noun, “protein” or “months.” Neither noun is a subject, so both verbs end up with the wrong number.
      - text: 'keep functioning for months intrigues'
        correct: true
    rationale: |-
      One clause is nested inside another. The inner one says that “the structures…keep functioning for months,” with a plural subject and verb. That entire statement, introduced by “That,” is the subject of the outer clause: this fact “intrigues” biologists.
      When a sentence opens with a “That” clause, read it as “The fact that.” The main verb is singular, whatever the nouns inside the clause may be.

  - id: fss-082
    difficulty: easy
    topic: conversational turn-taking
    passage: |-
      In ordinary conversation, one person usually begins speaking about a fifth of a second after another stops. These gaps are so brief that listeners rarely notice ______ even though a silence lasting just one second can seem awkwardly long.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'them,'
        correct: true
      - text: 'it,'
        mistake: |-
          You may be thinking of a single pause, but the sentence is about “these gaps.” A singular pronoun can’t stand in for that plural noun.
      - text: 'itself,'
        mistake: |-
          “Itself” is singular and has to point back to the subject of its own clause. That subject is “listeners,” and the gaps are plural too.
      - text: 'this one,'
        mistake: |-
          “This one” would pick out a single, particular gap. The sentence is about all of “these gaps,” which are too brief to be noticed.
    rationale: |-
      Ask what listeners rarely notice. The answer is “these gaps,” a plural noun, so the pronoun that replaces it must be the plural “them.”
      A quick way to check any pronoun is to put the noun back in: “listeners rarely notice these gaps.” Then choose the pronoun that has the same number as the noun you used.

  - id: fss-083
    difficulty: hard
    topic: rural electrification
    passage: |-
      In the early 1930s, only about one US farm in ten had electricity. The cooperatives farmers denied service by private utilities organized over the next two decades, their lines financed by federal loans, ______ power to regions that had long been dismissed as too thinly settled to be profitable.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'brought'
        correct: true
      - text: 'bringing'
        mistake: |-
          This sounds smooth if you take “organized” as the main verb. But organizing is what the farmers did, so “the cooperatives” would be left with no verb.
      - text: 'and brought'
        mistake: |-
          “And” would link this verb to an earlier one with the same subject. “The cooperatives” has no earlier verb, because “denied” and “organized” both concern the farmers.
      - text: 'having brought'
        mistake: |-
          This treats the sentence as already complete, but everything since “The cooperatives” has only described them. A participle can’t supply the missing main verb.
    rationale: |-
      Restore the omitted words: “The cooperatives [that] farmers [who were] denied service by private utilities organized…” Now you can see that “denied” and “organized” are both inside a description, as is “financed.” The subject, “the cooperatives,” still needs its main verb: “brought.”
      Two nouns side by side often signal a dropped “that.” Pair each verb with its own subject and see which subject is left over.

  - id: fss-084
    difficulty: medium
    topic: Azolla nitrogen fixation
    passage: |-
      The floating fern *Azolla* shelters microbes that convert nitrogen from the air into a form that plants can use. Rice farmers in China and Vietnam, where the fern is still valued as a fertilizer, ______ it in their paddies for centuries by the time scientists identified the source of its benefits.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'have been growing'
        mistake: |-
          “Still valued” and “for centuries” suggest an action running up to today. But the centuries are counted up to a past moment, when scientists “identified” something.
      - text: 'are growing'
        mistake: |-
          This matches the present-tense verbs that describe the fern. It can’t describe centuries of farming that came before a discovery made in the past.
      - text: 'will have been growing'
        mistake: |-
          This form often appears with “by the time,” but only when the endpoint lies in the future. The scientists’ discovery has already happened.
      - text: 'had been growing'
        correct: true
    rationale: |-
      The deciding clue comes after the blank: “by the time scientists identified.” That sets a point in the past, and the farming went on for centuries before it. An action continuing up to a past moment takes “had been” plus an “-ing” verb.
      Read to the end before choosing a tense. The verbs closest to the blank may belong to a different time.

  - id: fss-085
    difficulty: hard
    topic: concrete poetry
    passage: |-
      A concrete poem about rain might send its words trickling down the page in slanted columns. Chosen as deliberately as a sonnet’s rhymes but, unlike those rhymes, imperceptible to an audience that merely hears the work recited word for word, ______
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'such a poem’s words convey much of their meaning through their positions.'
        mistake: |-
          Words can be “chosen,” so the first half of the modifier fits. The second half doesn’t: an audience hearing a recitation perceives the words perfectly well.
      - text: 'such a poem depends on the positions of its words for much of its meaning.'
        mistake: |-
          This reads smoothly, but it makes the poem itself imperceptible to people who are listening to it. Only its layout is hidden from them.
      - text: 'the words’ positions in such a poem convey much of its meaning.'
        correct: true
      - text: 'the author of such a poem conveys meaning through the words’ positions.'
        mistake: |-
          The author does the choosing, but “chosen” describes what gets chosen. This version says that the author was selected as carefully as a sonnet’s rhymes.
    rationale: |-
      The opening describes something that is deliberately chosen and that listeners can’t perceive. Listeners hear the poem and all its words; what they miss is where the words sit on the page. So the subject must be “positions,” with “words’” serving only as a possessive.
      When a modifier has two parts, the subject has to fit both of them.

  - id: fss-086
    difficulty: easy
    topic: singing sand dunes
    passage: |-
      Certain desert dunes can “sing.” When dry sand slides down one of their steep faces, the grains begin to vibrate together. Out of the dune ______ a deep hum that can last for several minutes and is often compared to the drone of an airplane.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'come'
        mistake: |-
          This would agree with “grains” in the previous sentence. In this sentence, the thing coming out of the dune is a single “hum.”
      - text: 'are coming'
        mistake: |-
          “Are” needs a plural subject. Turn the sentence around and you get “a deep hum are coming out of the dune,” which doesn’t agree.
      - text: 'comes'
        correct: true
      - text: 'have come'
        mistake: |-
          The plural “minutes” appears later, but it only tells how long the sound lasts. The subject, “a deep hum,” can’t take “have.”
    rationale: |-
      This sentence puts its subject after the verb. Flip it into the usual order: “A deep hum ______ out of the dune.” The subject, “a deep hum,” is singular, so the verb is “comes.”
      When a sentence begins with a phrase that tells where, look to the right of the verb for the subject.

  - id: fss-087
    difficulty: medium
    topic: time-of-use electricity rates
    passage: |-
      Under time-of-use rates, customers pay less for electricity at hours when demand is low. A utility that persuades enough households to run dishwashers and charge cars overnight can avoid switching on the least efficient of ______ power plants during the evening rush.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'their'
        mistake: |-
          “Households” is nearby, and people often call a company “they” in conversation. But the plants belong to “a utility,” which is singular in edited English.
      - text: 'its'
        correct: true
      - text: 'it’s'
        mistake: |-
          The number is right, and the apostrophe looks possessive. This spelling means “it is,” though, and “the least efficient of it is power plants” makes no sense.
      - text: 'they’re'
        mistake: |-
          This is a contraction of “they are,” so it can’t show who owns the plants. It is also plural, while the owner is one utility.
    rationale: |-
      Ask whose power plants they are. Customers and households don’t own power plants; “a utility” does. One company takes the singular possessive “its,” written without an apostrophe.
      Find the owner by meaning instead of grabbing the closest noun, and treat a business or organization as singular even though many people work there.

  - id: fss-088
    difficulty: hard
    topic: paper microfluidic tests
    passage: |-
      Paper draws liquid along without a pump, making it a useful material for medical tests. Although their readings are seldom as precise as a hospital ______ print on paper, using lines of wax to steer a drop of blood toward chemicals that change color, can cost just pennies apiece.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'laboratory’s, the tests’ designers'
        mistake: |-
          “The tests’ designers print on paper” sounds right until you reach “can cost just pennies apiece.” That verb needs “tests” as its subject, so “tests” can’t be possessive.
      - text: 'laboratory, the tests designers'
        mistake: |-
          The plural “tests” is correct. Without a possessive on “laboratory,” however, the sentence compares readings with a place instead of with that place’s readings.
      - text: 'laboratory, the tests’ designers'
        mistake: |-
          The apostrophe is on the wrong noun. This version compares readings with a laboratory and leaves the designers as the ones who cost pennies apiece.
      - text: 'laboratory’s, the tests designers'
        correct: true
    rationale: |-
      Two words have been left unstated. The readings are seldom as precise as a laboratory’s [readings], so “laboratory’s” is possessive. And the main clause is “the tests [that] designers print on paper…can cost just pennies apiece,” so “tests” is a plain plural subject.
      Back-to-back nouns don’t always show ownership. Find the main verb and its subject before you add an apostrophe.

  - id: fss-089
    difficulty: medium
    topic: Kuba raffia cloth
    passage: |-
      Kuba artists in the Democratic Republic of the Congo are known for embroidered cloth made from raffia palm fiber. The geometric motifs covering a finished panel, which may represent months of work, seldom repeat exactly, because the embroiderer alters ______ one by one as the design spreads across the cloth.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'it'
        mistake: |-
          “A finished panel” is the closer noun, but a single panel can’t be altered “one by one.” The things being changed are the motifs.
      - text: 'that'
        mistake: |-
          This could point to the “work” or the panel, both singular. Neither explains why the motifs fail to repeat, and neither fits “one by one.”
      - text: 'them'
        correct: true
      - text: 'themselves'
        mistake: |-
          The plural is right, but a “-selves” pronoun must refer to the subject of its own clause. The embroiderer is changing the motifs; they aren’t changing themselves.
    rationale: |-
      The sentence explains why “the geometric motifs” seldom repeat: the embroiderer alters those motifs one by one. The pronoun must be plural, and since the one acting is different from the things acted on, it is the ordinary “them.”
      Singular nouns such as “panel” and “work” may come between a pronoun and its noun. Let the meaning tell you which noun is being replaced.

  - id: fss-090
    difficulty: easy
    topic: Klondike supply routes
    passage: |-
      During the Klondike gold rush, Canadian authorities required each prospector to bring a year’s supply of food. The Chilkoot Trail was too steep for pack animals near its summit, so many ______ on their own backs, making the climb dozens of times.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'traveler’s carried the crates'
        mistake: |-
          “Traveler’s” means belonging to one traveler. After “many,” you need a simple plural that names the people who did the carrying.
      - text: 'travelers carried the crates'
        correct: true
      - text: 'travelers carried the crate’s'
        mistake: |-
          The first noun is right, but “crate’s” signals that a crate owns something. Nothing of the crate’s is named; the crates are just what was carried.
      - text: 'travelers’ carried the crates’'
        mistake: |-
          An apostrophe after the “s” makes a plural possessive. Neither of these nouns is followed by anything that it owns, so neither needs one.
    rationale: |-
      The sentence says who did something (many travelers) and what they carried (the crates). Both nouns simply mean “more than one,” and neither shows ownership, so both end in a plain “s.”
      Before using an apostrophe, ask “the travelers’ what?” or “the crate’s what?” If the sentence has no answer, leave the apostrophe out.

  - id: fss-091
    difficulty: hard
    topic: baby name cycles
    passage: |-
      Baby names often return to fashion about a century after their first peak. What makes a name that one generation of parents rejects as dowdy, having encountered it mainly among elderly relatives, ______ fresh to a later generation may simply be that few people remember its earlier bearers.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'sounds'
        mistake: |-
          This seems to agree with “a name,” just as “rejects” agrees with “generation.” But “a name” is the object of “makes,” and you wouldn’t say “makes it sounds fresh.”
      - text: 'to sound'
        mistake: |-
          You are right to avoid a main verb here, and “causes a name to sound” would work. The active verb “makes,” however, is followed by a form without “to.”
      - text: 'sound'
        correct: true
      - text: 'has sounded'
        mistake: |-
          This tries to serve as the sentence’s main verb, but “may simply be” already does that job. The blank has to finish the phrase “makes a name.”
    rationale: |-
      Remove the description of the name, from “that one generation” through “relatives.” What remains is “What makes a name ______ fresh to a later generation may simply be…” In the pattern “make something do something,” the second verb takes its bare form: “sound.”
      A verb that follows a singular noun doesn’t always agree with it. First check whether that noun is really a subject.

  - id: fss-092
    difficulty: easy
    topic: Venus superrotation
    passage: |-
      Venus takes 243 Earth days to turn once on its axis, but its upper atmosphere moves far faster, a phenomenon that astronomers call superrotation. Blown westward around the planet by winds stronger than those of a hurricane, ______
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'astronomers have seen the clouds complete a lap in about four days.'
        mistake: |-
          The astronomers come right after the opening phrase, so this version has them being blown around Venus along with the clouds they study.
      - text: 'about four days is all the clouds need to complete a lap.'
        mistake: |-
          The information is accurate, but the subject is now “four days.” A length of time can’t be blown westward by the wind.
      - text: 'it takes the clouds about four days to complete a lap.'
        mistake: |-
          This is a natural way to talk about time, but “it” names nothing here. The opening phrase is left with no subject to describe.
      - text: 'the clouds complete a lap in about four days.'
        correct: true
    rationale: |-
      The opening phrase describes something that is “blown westward around the planet.” The only thing in the choices that winds could carry around Venus is the clouds, so “the clouds” must come directly after the comma.
      Try moving the phrase behind the subject: “The clouds, blown westward, complete a lap.” If that makes sense, the modifier is attached properly.

  - id: fss-093
    difficulty: medium
    topic: Anni Albers’s weaving
    passage: |-
      Anni Albers, who is now regarded as one of the great textile artists, had hoped to study painting and joined the Bauhaus school’s weaving workshop only reluctantly. She could not have guessed then, in the early 1920s, that in 1949 the Museum of Modern Art ______ an entire exhibition to her work.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'had devoted'
        mistake: |-
          This echoes “had hoped,” but it would place the exhibition before her guess in the 1920s. The exhibition came more than twenty years afterward.
      - text: 'will devote'
        mistake: |-
          The exhibition was in Albers’s future, which makes this tempting. “Will” points to a time still ahead of us, and 1949 is long past.
      - text: 'would devote'
        correct: true
      - text: 'has devoted'
        mistake: |-
          This fits the present viewpoint of “is now regarded.” The second sentence looks forward from the 1920s, and “has devoted” can’t take a finished date like 1949.
    rationale: |-
      The sentence places you in the early 1920s and looks ahead to 1949. The exhibition is in the past for us but was still in the future for Albers. English expresses this “future in the past” with “would.”
      When a sentence reports what someone once knew or expected, put the events on a timeline and view them from that person’s position.

  - id: fss-094
    difficulty: hard
    topic: Antarctic krill swarms
    passage: |-
      Nets sample mere slivers of the ocean. Only since research vessels began carrying echo sounders, whose pulses reach depths that observers on deck cannot see, ______ the extent to which Antarctic krill, crustaceans no longer than a finger, gather in swarms that stretch for kilometers become apparent.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'have'
        mistake: |-
          Plurals such as “sounders,” “krill,” and “swarms” surround the blank, and “become” looks plural too. But the thing that has become apparent is the singular “extent.”
      - text: 'is'
        mistake: |-
          “Is the extent” agrees in number and sounds fine at first. Read to the end, though: the helper must combine with “become,” and “is become apparent” doesn’t work.
      - text: 'do'
        mistake: |-
          “Do” seems to pair with “krill gather” or “swarms become.” Both nouns are inside the clause describing “the extent,” and “the extent do become” doesn’t agree.
      - text: 'has'
        correct: true
    rationale: |-
      An opening with “Only since” moves the helping verb ahead of the subject. Restore the usual order and trim the description: “The extent…______ become apparent.” The subject is singular, and the helper must go with “become,” so the answer is “has.”
      In an inverted sentence, locate both the subject and the rest of the verb. Here the rest arrives almost at the end.

  - id: fss-095
    difficulty: easy
    topic: Botswana kgotla assemblies
    passage: |-
      In Botswana, a kgotla is a public meeting at which a community discusses matters such as land use and new government programs. The residents of a village ______ in an open-air space, where a traditional leader listens to their views before announcing a decision.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'gathers'
        mistake: |-
          This agrees with “village,” the word just before the blank. But “of a village” only tells you which residents are meant; they are the subject.
      - text: 'is gathering'
        mistake: |-
          “Is” goes with a singular subject, such as “a kgotla” in the first sentence. This sentence is about “the residents,” who are plural.
      - text: 'gather'
        correct: true
      - text: 'has gathered'
        mistake: |-
          Drop the phrase “of a village” and you can hear the mismatch: “the residents has gathered.” A plural subject can’t take “has.”
    rationale: |-
      Who comes to the open-air space? “The residents” do. That subject is plural, so it takes the plural verb “gather.” The singular “village” is only part of the phrase “of a village.”
      Skip over any “of” phrase between a subject and its verb, and say the two together to hear whether they match.

  - id: fss-096
    difficulty: hard
    topic: icefish blood
    passage: |-
      Without hemoglobin, blood holds little oxygen. Because ______ blood so little resistance, however, the vessels on which the blackfin icefish, like related species in the waters around Antarctica, depends can carry volumes large enough to make up for the missing protein.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'their unusual width offers its'
        correct: true
      - text: 'its unusual width offers their'
        mistake: |-
          The possessives are swapped. The width belongs to the plural “vessels,” and the blood belongs to the icefish, which the verb “depends” marks as singular.
      - text: 'their unusual width offers their'
        mistake: |-
          “Icefish” can be plural, and “related species” suggests several owners of the blood. But those species are an aside, and “depends” shows that “icefish” is singular here.
      - text: 'its unusual width offers its'
        mistake: |-
          This treats the fish as the owner of both things. What lets blood flow easily is the width of the “vessels,” and that noun calls for “their.”
    rationale: |-
      Both possessives point ahead, to different nouns. Whose width? That of “the vessels,” so use “their.” Whose blood? That of “the blackfin icefish.” The word “icefish” could be singular or plural, but its verb, “depends,” settles the matter, so use “its.”
      When a noun looks the same in the singular and the plural, check the verb that goes with it.

  - id: fss-097
    difficulty: medium
    topic: retirees’ encore careers
    passage: |-
      Some retirees return to work as tutors, health aides, or nonprofit advisers. For many people in these “encore careers,” applying the skills they developed over several decades to problems that affect their own neighborhoods ______ more than the size of a paycheck does.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'matters'
        correct: true
      - text: 'matter'
        mistake: |-
          “Skills,” “problems,” and “neighborhoods” are all plural, but each is only part of the long phrase that names one activity: applying those skills.
      - text: 'have mattered'
        mistake: |-
          This would agree with “many people,” but those words follow the preposition “for” in the introduction. They can’t be the subject of the sentence.
      - text: 'are mattering'
        mistake: |-
          This pairs the verb with “problems,” which already has its own verb, “affect.” The subject still waiting for a verb is the singular “applying.”
    rationale: |-
      Ask what is more important than the size of a paycheck. It is “applying the skills…to problems,” a single activity. A subject that begins with an “-ing” word used as a noun is singular, so the verb is “matters.”
      You can test this by replacing the whole phrase with “it,” no matter how many plural nouns the phrase contains.

  - id: fss-098
    difficulty: hard
    topic: Trojan asteroids
    passage: |-
      A Trojan asteroid, which shares Jupiter’s orbit, appears in most telescopes as a mere dot. Though in and of ______ only a record of how much sunlight a surface reflects at each wavelength, the spectra an astronomer obtains from such a body can hint at where in the young solar system it formed.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'itself'
        mistake: |-
          “In and of itself” is a familiar phrase, and “a record” is singular. But the pronoun stands for the subject, “spectra,” which is the plural of “spectrum.”
      - text: 'it'
        mistake: |-
          This seems to continue from “a Trojan asteroid,” but an asteroid isn’t a record of reflected light. The opening phrase describes the plural “spectra.”
      - text: 'themselves'
        correct: true
      - text: 'them'
        mistake: |-
          The number is right. The phrase means “considered on their own,” however, so it must point to the sentence’s subject with a “-selves” pronoun.
    rationale: |-
      The phrase beginning with “Though” describes the subject that follows it: “the spectra.” Like “criteria” and “phenomena,” “spectra” is plural, even though it has no final “s” and is described as “a record.” The spectra are, in and of “themselves,” only a record.
      A pronoun inside a set expression still has to agree with its noun, so don’t let a familiar sound decide for you.

  - id: fss-099
    difficulty: easy
    topic: clean cookstove adoption
    passage: |-
      Last year, a community group gave low-smoke cookstoves to two hundred families who had been cooking over open fires. When volunteers returned a month later, they ______ that most families preferred the new stoves for boiling water but still baked bread the old way.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'learn'
        mistake: |-
          The present tense would suit something that happens regularly. This was a single visit last year, and the verbs around the blank are past.
      - text: 'learned'
        correct: true
      - text: 'will learn'
        mistake: |-
          “A month later” may sound like the future, but it means a month after last year’s gift. The volunteers have already “returned.”
      - text: 'are learning'
        mistake: |-
          This says the discovery is going on right now. The sentence ties it to the moment when the volunteers came back, which is over.
    rationale: |-
      The events took place “last year,” and the other verbs in the sentence are in the past tense: “returned,” “preferred,” and “baked.” The volunteers made their discovery during that same visit, so “learned” belongs in the past tense too.
      Keep the tense steady unless the text gives you a reason to move to a different time.

  - id: fss-100
    difficulty: medium
    topic: Ruth Asawa’s wire sculpture
    passage: |-
      Ruth Asawa adapted a technique that she had learned from basket makers in Mexico to create sculptures of looped wire. Many of these works hang from gallery ceilings, their transparent lobes ______ shadows that seem as intricate as the sculptures themselves.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'throw'
        mistake: |-
          This agrees with “lobes” and matches “hang,” but it creates a second complete sentence. A comma alone can’t join that to the first one.
      - text: 'throwing'
        correct: true
      - text: 'are throwing'
        mistake: |-
          The “-ing” ending is useful, but adding “are” turns the phrase into a full clause. The result is two sentences spliced with a comma.
      - text: 'have thrown'
        mistake: |-
          Changing the tense doesn’t solve the problem. “Their transparent lobes have thrown shadows” could stand alone, so it would need a semicolon or a conjunction.
    rationale: |-
      “Many of these works hang from gallery ceilings” is already a complete sentence, and only a comma follows it. The rest must therefore be a descriptive phrase. “Their transparent lobes throwing shadows” adds a detail without starting a new clause.
      A noun after a comma doesn’t always need a main verb. Check the punctuation before you give it one.
