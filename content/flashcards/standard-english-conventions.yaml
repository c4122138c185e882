domain: Standard English Conventions
flashcards:
  - id: card-sec-001
    front: |-
      What is an *independent clause*?
    back: |-
      A group of words with a subject and a main verb that can stand alone as a sentence.
      “The kettle whistled” is one. “When the kettle whistled” is not.
  - id: card-sec-002
    front: |-
      Fix the error:
      The tide fell, the boats tilted.
    back: |-
      The tide fell; the boats tilted.
      A comma alone can’t join two independent clauses. That error is a comma splice. A period, or a comma plus *and*, also works.
  - id: card-sec-003
    front: |-
      Which seven conjunctions can follow a comma to join two independent clauses?
    back: |-
      *For, and, nor, but, or, yet, so* (FANBOYS).
      The trail was steep, **but** we reached the top.
  - id: card-sec-004
    front: |-
      What must be on each side of a semicolon, outside a list?
    back: |-
      An independent clause. If a period wouldn’t work there, neither will a semicolon.
      Mina sketches the birds; her brother counts them.
  - id: card-sec-005
    front: |-
      What must come before a colon?
    back: |-
      An independent clause. What follows explains or specifies it and can be a word, a list or another clause.
      The soup lacked one thing: salt.
  - id: card-sec-006
    front: |-
      *Is* or *are*?
      The box of old letters ______ heavy.
    back: |-
      **is**
      The subject is *box*. Skip prepositional phrases, such as “of old letters,” when matching a verb to its subject.
  - id: card-sec-007
    front: |-
      What is a *supplement*?
    back: |-
      Extra information that can be removed without breaking the sentence. Set it off with commas, dashes or parentheses.
      The ferry, **a rusty old vessel**, left on time.
  - id: card-sec-008
    front: |-
      *Its* or *it’s*?
      The fox returned to ______ den.
    back: |-
      **its**
      *Its* is possessive, like *his*. *It’s* means “it is” or “it has.” There is no such word as *its’*.
  - id: card-sec-009
    front: |-
      Add the missing punctuation:
      Because the road was icy school opened late.
    back: |-
      Because the road was icy, school opened late.
      Put a comma after a dependent clause that opens a sentence. A semicolon or period would leave a fragment.
  - id: card-sec-010
    front: |-
      Fix the error:
      The lights dimmed the audience hushed.
    back: |-
      The lights dimmed, and the audience hushed.
      Two independent clauses with nothing between them make a run-on. A period or semicolon would also fix it.
  - id: card-sec-011
    front: |-
      How do you decide which tense a verb needs?
    back: |-
      Look at time words and at the verbs nearby. Keep the same tense unless the time changes.
      Last May, she **built** a kiln and **fired** her first pots.
  - id: card-sec-012
    front: |-
      Fix the error:
      Walking home, the rain soaked Dev.
    back: |-
      Walking home, Dev was soaked by the rain.
      An opening modifier describes the subject that follows it. Dev was walking; the rain wasn’t.
  - id: card-sec-013
    front: |-
      How do you make a singular noun possessive?
    back: |-
      Add an apostrophe and *s*.
      the **artist’s** brushes (one artist)
      the **city’s** parks (one city)
  - id: card-sec-014
    front: |-
      How do you make a plural noun ending in *s* possessive?
    back: |-
      Add only an apostrophe.
      the **artists’** brushes (several artists)
      the **cities’** parks (several cities)
  - id: card-sec-015
    front: |-
      Fix the error:
      The violin—a gift from her aunt, needs new strings.
    back: |-
      The violin—a gift from her aunt—needs new strings.
      A mid-sentence supplement opens and closes with matching marks: two commas, two dashes or two parentheses.
  - id: card-sec-016
    front: |-
      Fix the error:
      The students who built the robot, won a prize.
    back: |-
      The students who built the robot won a prize.
      Never put a single comma between a subject and its verb, however long the subject is.
  - id: card-sec-017
    front: |-
      *Carries* or *carrying*?
      The canal, dug by hand, ______ water to the fields.
    back: |-
      **carries**
      Every sentence needs a finite verb, one that shows tense. An *-ing* form or a *to* form can’t be the main verb by itself.
  - id: card-sec-018
    front: |-
      *It* or *they*?
      The seeds are light, so ______ can drift for miles.
    back: |-
      **they**
      A pronoun matches the noun it stands for in number. Put the noun in the blank to check: the *seeds* can drift.
  - id: card-sec-019
    front: |-
      Fix the error:
      The map was old, however, it was accurate.
    back: |-
      The map was old; however, it was accurate.
      Words such as *however* and *therefore* can’t join independent clauses. Use a semicolon or a period between the clauses.
  - id: card-sec-020
    front: |-
      Fix the error:
      The kit includes: a needle, thread, and buttons.
    back: |-
      The kit includes a needle, thread, and buttons.
      No colon or comma goes between a verb and its object. “The kit includes” isn’t a complete statement.
  - id: card-sec-021
    front: |-
      Add the commas:
      We packed rope water and a compass.
    back: |-
      We packed rope, water, and a compass.
      Commas separate three or more items in a simple list. None goes before the first item or after *and*.
  - id: card-sec-022
    front: |-
      Fix the error:
      Although the recipe looked simple. It took all day.
    back: |-
      Although the recipe looked simple, it took all day.
      A clause that starts with *although*, *because* or *while* is dependent. Alone, it’s a fragment.
  - id: card-sec-023
    front: |-
      *Their*, *there* or *they’re*?
      The twins forgot ______ keys.
    back: |-
      **their**
      *Their* shows possession. *They’re* means “they are.” *There* points to a location or begins “there is.”
  - id: card-sec-024
    front: |-
      Fix the error:
      Lena tuned the guitar, and began to play.
    back: |-
      Lena tuned the guitar and began to play.
      Two verbs that share a subject need no comma before *and*. “Began to play” isn’t an independent clause.
  - id: card-sec-025
    front: |-
      When does a *who* or *which* clause take commas?
    back: |-
      When it adds information that isn’t needed to identify the noun.
      Extra: My oldest aunt, who sails, is visiting.
      Essential: People who sail watch the weather.
  - id: card-sec-026
    front: |-
      Fix the error:
      The bridge, that collapsed, was wooden.
    back: |-
      The bridge that collapsed was wooden.
      A *that* clause identifying a noun is essential to the meaning, so it takes no commas.
  - id: card-sec-027
    front: |-
      Fix the error:
      Marine biologist, Ana Reyes, studies eels.
    back: |-
      Marine biologist Ana Reyes studies eels.
      A job title used directly before a name takes no commas. Compare: Ana Reyes, a marine biologist, studies eels.
  - id: card-sec-028
    front: |-
      *Has* or *have*?
      Each of the paintings ______ a label.
    back: |-
      **has**
      As subjects, *each*, *either*, *one* and *everyone* are singular, even when a plural noun follows *of*.
  - id: card-sec-029
    front: |-
      *Grows* or *grow*?
      Mint and basil ______ well in pots.
    back: |-
      **grow**
      Two subjects joined by *and* are plural. Test with *they*: they grow.
  - id: card-sec-030
    front: |-
      When do you use the past perfect (*had* + past participle)?
    back: |-
      For an action completed before another moment in the past.
      By the time we arrived, the parade **had ended**.
  - id: card-sec-031
    front: |-
      *Worked* or *has worked*?
      Since 2019, she ______ at the clinic, where she is now director.
    back: |-
      **has worked**
      The present perfect describes something that began in the past and continues now. *Since* is a common cue.
  - id: card-sec-032
    front: |-
      Fix the error:
      The museum displays two ancient drum’s.
    back: |-
      The museum displays two ancient drums.
      An ordinary plural takes no apostrophe. Use one only when the noun possesses something: the drum’s rim.
  - id: card-sec-033
    front: |-
      Fix the error:
      The island is known for, its black sand.
    back: |-
      The island is known for its black sand.
      No punctuation goes between a preposition, such as *for*, *of* or *to*, and its object.
  - id: card-sec-034
    front: |-
      What can a single dash do after an independent clause?
    back: |-
      Introduce an explanation, an example or an afterthought, much as a colon does.
      Only one guest stayed to help—the one we had nearly forgotten to invite.
  - id: card-sec-035
    front: |-
      When do semicolons separate the items in a list?
    back: |-
      When the items contain commas of their own.
      The band played in Lima, Peru; Quito, Ecuador; and Cali, Colombia.
  - id: card-sec-036
    front: |-
      *Fills* or *filling*?
      The river rose overnight, ______ the cellar with mud.
    back: |-
      **filling**
      The sentence already has its main verb, *rose*. An *-ing* phrase after the comma adds a result without starting a new clause.
  - id: card-sec-037
    front: |-
      Fix the error:
      She likes hiking, swimming, and to cook.
    back: |-
      She likes hiking, swimming, and cooking.
      Items in a series need the same grammatical form. This is called parallel structure.
  - id: card-sec-038
    front: |-
      Period or question mark?
      Scientists wonder why the whales left ______
    back: |-
      **Period.** The sentence reports a question without asking it, so it keeps statement word order.
      A direct question inverts the order: Why did the whales leave?
  - id: card-sec-039
    front: |-
      *Stands* or *stand*?
      Beyond the gate ______ two stone lions.
    back: |-
      **stand**
      The subject, *lions*, comes after the verb. Flip the sentence to check: two stone lions stand beyond the gate.
  - id: card-sec-040
    front: |-
      *Whose* or *who’s*?
      We met the poet ______ book won.
    back: |-
      **whose**
      *Whose* shows possession. *Who’s* means “who is” or “who has.”
  - id: card-sec-041
    front: |-
      Make it possessive:
      the games of the children
    back: |-
      the **children’s** games
      A plural that doesn’t end in *s* takes an apostrophe and *s*, as in *women’s* and *people’s*.
  - id: card-sec-042
    front: |-
      Fix the error:
      Some metals, such as, iron, rust easily.
    back: |-
      Some metals, such as iron, rust easily.
      No comma or colon goes between *such as* or *including* and the examples it introduces.
  - id: card-sec-043
    front: |-
      *Is* or *are*?
      The captain, along with her sailors, ______ ashore.
    back: |-
      **is**
      Phrases that begin with *along with*, *as well as* or *in addition to* don’t make a singular subject plural.
  - id: card-sec-044
    front: |-
      Punctuate *however*:
      Most cats dislike water. Ours however loves it.
    back: |-
      Ours, however, loves it.
      When *however* interrupts a single clause, it takes a comma on each side. A semicolon would split the subject from its verb.
  - id: card-sec-045
    front: |-
      *Its* or *their*?
      The company has moved ______ headquarters.
    back: |-
      **its**
      In American English, a group acting as one unit, such as a company, team or committee, takes singular pronouns and verbs.
  - id: card-sec-046
    front: |-
      *Was* or *were*?
      Neither the coach nor the players ______ ready.
    back: |-
      **were**
      When subjects are joined by *or* or *nor*, the verb agrees with the nearer one, here *players*.
  - id: card-sec-047
    front: |-
      *Requires* or *require*?
      Restoring old clocks ______ steady hands.
    back: |-
      **requires**
      An *-ing* phrase used as a subject is singular. The subject is the activity of restoring, not the clocks.
  - id: card-sec-048
    front: |-
      *Measure* or *to measure*?
      The crew lowered a cable ______ the lake’s depth.
    back: |-
      **to measure**
      The main verb is *lowered*. The infinitive gives the purpose of that action: they lowered it in order to measure.
  - id: card-sec-049
    front: |-
      Fix the error:
      A gifted potter, Amara’s bowls sell quickly.
    back: |-
      A gifted potter, Amara sells her bowls quickly.
      In the original, the subject is *bowls*, and bowls aren’t a potter. A possessive name can’t be what the opening phrase describes.
  - id: card-sec-050
    front: |-
      When do two adjectives need a comma between them?
    back: |-
      When you could swap them or put *and* between them.
      a damp, chilly morning
      an old stone wall
      No comma goes between the last adjective and the noun.
  - id: card-sec-051
    front: |-
      Fix the error:
      When Rosa met Ida, she was a pilot.
    back: |-
      When Rosa met Ida, **Ida** was a pilot.
      *She* could mean either woman. If a pronoun could refer to two nouns, name the one you mean.
  - id: card-sec-052
    front: |-
      Where does the semicolon go?
      The hike was long. It wasn’t hard though the path was flat.
    back: |-
      It wasn’t hard, though; the path was flat.
      *Though* contrasts “wasn’t hard” with “long,” so it belongs to the first clause. The second clause gives the reason.
  - id: card-sec-053
    front: |-
      *Lives* or *live*?
      Beetles that ______ in caves often lack eyes.
    back: |-
      **live**
      A verb after *that* or *who* agrees with the noun being described. Here, that noun is the plural *beetles*.
  - id: card-sec-054
    front: |-
      *Were* or *being*?
      The two maps differ, their coastlines ______ drawn a century apart.
    back: |-
      **being**
      *Were* would create a second independent clause and a comma splice. A noun with an *-ing* form makes a phrase that a comma can attach.
  - id: card-sec-055
    front: |-
      Fix the error:
      The word, “quiz,” contains two rare letters.
    back: |-
      The word “quiz” contains two rare letters.
      A name, title or term that tells you which one is meant is essential, so it takes no commas.
